import HistoryIcon from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';

/** Says whether `row` was saved. Without a row it only reserves its height. */
export function HistoryStatus({ row }) {
  const { t } = useTranslation('share');
  return (
    <View style={styles.status}>
      {row && (
        <>
          <Icon icon={HistoryIcon} color="textSecondary" size={16} />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.text}
          >
            {t(row.isSessionOnly ? 'notSaved' : 'saved')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 24,
    marginBottom: -spacing.xs,
  },
  text: { flexShrink: 1 },
});
