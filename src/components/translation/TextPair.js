import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

const PREVIEW_LENGTH = 120;

function toPreview(text) {
  return text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** The two single-line texts of a list row: `title` above `subtitle`, each in its own direction. */
export function TextPair({ title, titleLang, subtitle, subtitleLang }) {
  return (
    <View style={styles.texts}>
      <AppText
        variant="heading"
        numberOfLines={1}
        languageCode={titleLang}
        align="left"
      >
        {toPreview(title)}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        languageCode={subtitleLang}
        align="left"
      >
        {toPreview(subtitle)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
