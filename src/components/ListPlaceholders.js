import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { SkeletonLines } from './SkeletonLines';
import { StateView } from './StateView';

const ROW_TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '45%'];

export function NoMatchList({ title, message }) {
  return (
    <EmptyList
      isCompact
      illustration={<IconTile icon={SearchXIcon} />}
      title={title}
      message={message}
    />
  );
}

export function LoadingList() {
  const { t } = useTranslation();
  return (
    <ListCard style={styles.card}>
      {ROW_TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonLines
            label={t('loading')}
            lines={[
              { width, height: 14 },
              { width: '35%', height: 12 },
            ]}
          />
        </View>
      ))}
    </ListCard>
  );
}

/** A StateView that fills the room of a list with no rows. */
export function EmptyList(props) {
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

const styles = StyleSheet.create({
  card: { margin: spacing.lg },
  row: { padding: spacing.lg },
  empty: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  centered: { justifyContent: 'center', paddingTop: 0 },
});
