import { FREE_GLOSSARY_ENTRY_COUNT } from '@tolka/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { usePaywall } from '../../hooks/usePaywall';
import {
  selectIsGlossaryOverLimit,
  selectRejectedChanges,
} from '../../store/sync/selectors';
import { spacing } from '../../theme';

const MAX_LISTED_COUNT = 3;

function describeRecord(t, record) {
  if (record.isDeleted) {
    return t('rejected.deletion');
  }
  return record.sourceTerm
    ? `${record.sourceTerm} → ${record.targetTerm}`
    : (record.sourceText ?? t('rejected.conversation'));
}

/** Names the changes that the server refused. Renders nothing when there are none. */
export function RejectedChanges() {
  const { t } = useTranslation('account');
  const openPaywall = usePaywall();
  const changes = useSelector(selectRejectedChanges);
  const isOverLimit = useSelector(selectIsGlossaryOverLimit);
  if (changes.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading" color="warning">
        {t('rejected.title', { count: changes.length })}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t(isOverLimit ? 'rejected.overLimit' : 'rejected.refused', {
          limit: FREE_GLOSSARY_ENTRY_COUNT,
        })}
      </AppText>
      <View style={styles.list}>
        {changes.slice(0, MAX_LISTED_COUNT).map(({ record }) => (
          <AppText
            key={record.id}
            variant="label"
            align="left"
            numberOfLines={1}
          >
            {describeRecord(t, record)}
          </AppText>
        ))}
        {changes.length > MAX_LISTED_COUNT && (
          <AppText variant="secondary" color="textSecondary">
            {t('rejected.more', { total: changes.length - MAX_LISTED_COUNT })}
          </AppText>
        )}
      </View>
      {isOverLimit && (
        <Button
          isCompact
          label={t('common:upgradeToPro')}
          onPress={() => openPaywall('glossary')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  list: { gap: spacing.xs, marginTop: spacing.sm },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
