import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput } from 'react-native';

import { createStyles, MAX_FONT_SCALE, typography, useTheme } from '../theme';
import { SheetContext } from './Sheet';

/** A themed TextInput with no frame. Inside a Sheet it moves the sheet above the keyboard. */
export function AppTextInput({ style, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A line height would shift the text of a single-line input on iOS.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    padding: 0,
    color: colors.text,
  },
}));
