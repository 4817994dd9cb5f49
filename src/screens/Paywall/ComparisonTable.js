import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles, spacing } from '../../theme';
import { FREE_LIMITS } from './limits';

function TableRow({ name, free, pro, isHeader = false, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, !isHeader && styles.bodyRow]} {...props}>
      <View style={styles.nameCell}>
        <AppText variant="secondary" style={styles.name}>
          {name}
        </AppText>
      </View>
      <View style={styles.cell}>
        <AppText
          variant={isHeader ? 'overline' : 'secondary'}
          color="textSecondary"
          align="center"
        >
          {free}
        </AppText>
      </View>
      <View style={[styles.cell, styles.proCell]}>
        <AppText
          variant={isHeader ? 'overline' : 'label'}
          color="primary"
          align="center"
        >
          {pro}
        </AppText>
      </View>
    </View>
  );
}

/** With large text the columns would break words, so each limit becomes a row of text. */
export function ComparisonTable() {
  const isLargeText = useIsLargeText();
  const { t } = useTranslation('billing', { keyPrefix: 'comparison' });
  return (
    <ListCard>
      {!isLargeText && (
        <TableRow aria-hidden isHeader free={t('free')} pro={t('pro')} />
      )}
      {Object.entries(FREE_LIMITS).map(([limitName, { limit, isDaily }]) => {
        const name = t(limitName);
        const allowance = isDaily ? t('perDay', { limit }) : String(limit);
        const rowProps = {
          accessible: true,
          'aria-label': t('rowLabel', { name, allowance }),
        };
        return isLargeText ? (
          <ListRow
            key={limitName}
            title={name}
            subtitle={`${t('free')}: ${allowance}\n${t('pro')}: ${t('unlimited')}`}
            {...rowProps}
          />
        ) : (
          <TableRow
            key={limitName}
            name={name}
            free={allowance}
            pro={t('unlimited')}
            {...rowProps}
          />
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: 32 },
  bodyRow: { minHeight: 44 },
  nameCell: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg },
  name: { fontWeight: '500' },
  cell: { width: '26%', justifyContent: 'center', padding: spacing.xs },
  proCell: { width: '30%', backgroundColor: colors.primarySurface },
}));
