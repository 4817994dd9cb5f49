import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MAX_HEADER_FONT_SCALE } from '../../theme';
import { AppText } from '../AppText';

const PREVIEW_LENGTH = 120;

export function toPreview(text) {
  return text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** The two truncated texts of a list row: `title` above `subtitle`, each in its own direction. */
export function TextPair({ title, titleLang, subtitle, subtitleLang }) {
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <View style={styles.texts}>
      <AppText
        variant="heading"
        numberOfLines={lineCount}
        languageCode={titleLang}
        align="left"
      >
        {toPreview(title)}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={lineCount}
        languageCode={subtitleLang}
        align="left"
      >
        {toPreview(subtitle)}
      </AppText>
    </View>
  );
}

/** The short text beside a TextPair, such as its language pair. */
export function RowCaption(props) {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
