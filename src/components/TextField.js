import { useContext, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, radius, size, spacing } from '../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { SheetContext } from './Sheet';

/** A framed input with a `label` above it, an `error` or `hint` below it, and optional `icon` and `trailing`. */
export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const isInSheet = useContext(SheetContext);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.frame,
          isInSheet && styles.muted,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textSecondary'}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.input,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  trailing: { marginRight: -spacing.md },
}));
