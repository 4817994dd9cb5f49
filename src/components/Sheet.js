import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../hooks/useBackHandler';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** True inside a Sheet. */
export const SheetContext = createContext(false);

const TALL_SNAP_POINTS = ['100%'];

function SheetBackdrop({ canDismiss, style, ...props }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={canDismiss ? 'close' : 'none'}
      style={[style, styles.backdrop]}
      {...props}
    />
  );
}

function PresentedSheet({
  title,
  accessory,
  pinned,
  isTall = false,
  canDismiss = true,
  onClose,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    modalRef.current.present();
    return () => {
      isMounted.current = false;
    };
  }, []);
  useBackHandler(true, onClose);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {accessory}
      <IconButton
        icon={XIcon}
        variant="quiet"
        label={t('close')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      enablePanDownToClose={canDismiss}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.md}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={props => (
        <SheetBackdrop canDismiss={canDismiss} {...props} />
      )}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={() => isMounted.current && onClose()}
    >
      <SheetContext value>
        {isTall && (
          <View style={styles.pinned}>
            {header}
            {pinned}
          </View>
        )}
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={isTall ? 'on-drag' : 'none'}
          automaticallyAdjustKeyboardInsets={isTall}
        >
          <View
            aria-modal={!isTall}
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {!isTall && header}
            {children}
          </View>
        </BottomSheetScrollView>
      </SheetContext>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted; `onClose` asks the parent to unmount it.
 * It fits its content, or with `isTall` fills the screen and keeps `pinned` above the scrolling
 * part. `canDismiss={false}` ignores the swipe and the backdrop, so that typed text is not lost.
 * While another screen covers its own, the sheet is hidden and its children are unmounted.
 */
export function Sheet(props) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { backgroundColor: colors.surface, borderRadius: radius.sheet },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: { width: 36, height: 5, backgroundColor: colors.outline },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
  close: { marginRight: -spacing.sm },
  pinned: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
