import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

export function ReplyCard({ reply: { text, meaning }, languageCode }) {
  const { t } = useTranslation('write');
  const copyText = useCopyText();
  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.texts}>
        <AppText selectable variant="heading" languageCode={languageCode}>
          {text}
        </AppText>
        {meaning && (
          <AppText variant="secondary" color="textSecondary">
            {meaning}
          </AppText>
        )}
      </View>
      <IconButton
        variant="text"
        icon={CopyIcon}
        label={t('copyReply', { text })}
        onPress={() => copyText(text)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
