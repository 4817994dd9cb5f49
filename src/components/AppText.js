import { getLanguage } from '@tolka/common';
import { Text } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme } from '../theme';

const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl', textAlign: 'right' };

/** Returns the paragraph direction for text in `languageCode`, as a style. */
export function getDirectionStyle(languageCode) {
  return getLanguage(languageCode)?.isRightToLeft ? RIGHT_TO_LEFT_STYLE : null;
}

/** `variant` names a typography token and `color` a palette token. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  languageCode,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLanguage={getLanguage(languageCode)?.locale}
      style={[
        typography[variant],
        { color: colors[color] },
        getDirectionStyle(languageCode),
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
