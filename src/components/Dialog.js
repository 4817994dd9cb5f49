import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/**
 * A question that interrupts, shown while it is mounted and its screen is focused. `actions` are
 * Button props; a Cancel button, which calls `onCancel`, follows them.
 */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.md;

  // On iOS an open keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.container, { paddingVertical }]}
      >
        <View
          role="alertdialog"
          aria-label={title}
          collapsable={false}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {children}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              variant="muted"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    opacity: 0.55,
  },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
