import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenFooter } from '../../components/Screen';
import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme';

/** Open, which is disabled without `onOpen`, and Copy, or Replace if `onReplace` is given. */
export function ShareFooter({ resultText, onOpen, onReplace }) {
  const { t } = useTranslation('share');
  const copyText = useCopyText();
  const mainAction = onReplace
    ? { label: t('replace'), onPress: onReplace }
    : {
        icon: CopyIcon,
        label: t('common:copy'),
        onPress: () => copyText(resultText),
      };
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('open')}
          disabled={!onOpen}
          onPress={onOpen}
          style={styles.button}
        />
        <Button {...mainAction} disabled={!resultText} style={styles.button} />
      </ButtonRow>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});
