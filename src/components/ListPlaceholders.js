import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { SkeletonLines } from './SkeletonLines';
import { StateView } from './StateView';

const ROW_TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '45%'];

export function NoMatchList({ title, message }) {
  const styles = useStyles();
  return (
    <EmptyList
      isCompact
      illustration={
        <View style={styles.badge}>
          <Icon icon={SearchXIcon} color="primary" size={28} />
        </View>
      }
      title={title}
      message={message}
    />
  );
}

export function LoadingList() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListCard style={styles.card}>
        {ROW_TITLE_WIDTHS.map(width => (
          <View key={width} aria-hidden style={styles.row}>
            <SkeletonLines
              lines={[
                { width, height: 14 },
                { width: '35%', height: 12 },
              ]}
            />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

/** A StateView that fills the room of a list with no rows. */
export function EmptyList(props) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.empty,
        !props.isCompact && styles.centered,
      ]}
    >
      <StateView {...props} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  card: { marginHorizontal: spacing.lg },
  row: { padding: spacing.lg },
  empty: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  centered: { justifyContent: 'center', paddingTop: 0 },
}));
