import { LOGIN_CODE_LENGTH } from '@tolka/common';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { createStyles, radius, spacing } from '../../theme';

/** Accepts pasted text around the code, and the full-width digits of a Japanese keyboard. */
function extractCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}

/** One box a digit, drawn under a single input so that paste and autofill work. */
export function CodeInput({ label, code, isInvalid, onChange }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === code.length && styles.active,
            ]}
          >
            <AppText variant="translationMedium" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label={label}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.danger },
  active: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
