import CopyIcon from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import StarIcon from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { SpeakButton } from '../speech/SpeakButton';
import { WriteToolsButton } from '../writeTools/WriteToolsButton';

const ICON_PITCH = 48;

/**
 * Speak, Copy, Save, Share and Polish for `result` (`{resultText, targetLang}` and its source).
 * `onReplace(changes)` receives the fields of `result` that Replace, or its Undo, changes.
 */
export function TranslationActions({
  result,
  isFavourite,
  hasCopyButton = true,
  speakVariant = 'primary',
  onFavouriteChange,
  onReplace,
}) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const copyText = useCopyText();
  const { resultText, targetLang } = result;

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.icons,
          { maxWidth: (hasCopyButton ? 4 : 3) * ICON_PITCH },
        ]}
      >
        <SpeakButton
          variant={speakVariant}
          text={resultText}
          languageCode={targetLang}
        />
        {hasCopyButton && (
          <IconButton
            variant="text"
            icon={CopyIcon}
            label={t('copy')}
            onPress={() => copyText(resultText)}
          />
        )}
        <IconButton
          variant="text"
          icon={StarIcon}
          isFilled={isFavourite}
          label={t(isFavourite ? 'removeFromPhrasebook' : 'saveToPhrasebook')}
          onPress={() => onFavouriteChange(!isFavourite)}
        />
        <IconButton
          variant="text"
          icon={ShareIcon}
          label={t('share')}
          onPress={() => shareSheet.shareText(resultText)}
        />
      </View>
      <WriteToolsButton result={result} onReplace={onReplace} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    marginTop: spacing.sm,
  },
  icons: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-between',
  },
});
