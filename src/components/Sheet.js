import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackHandler } from '../hooks/useBackHandler';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { spacing } from '../theme';
import {
  InertBackdrop,
  SheetBackdrop,
  SheetBackground,
  SheetHandle,
  SheetHeader,
} from './SheetParts';
import { useSheetRegistration } from './SheetStack';

/** True inside a Sheet. */
export const SheetContext = createContext(false);

const TALL_SNAP_POINTS = ['100%'];

function PresentedSheet({
  title,
  accessory,
  pinned,
  isTall = false,
  canDismiss = true,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isMounted = useRef(true);
  const isCovered = useSheetRegistration();
  const { scrollViewRef, contentRef, scrollToFocusedInput } =
    useFocusedInputScroll();

  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    modalRef.current.present();
    return () => {
      isMounted.current = false;
    };
  }, []);
  useBackHandler(true, onClose);
  useAnnouncement(title);

  const header = (
    <SheetHeader title={title} accessory={accessory} onClose={onClose} />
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
      backdropComponent={canDismiss ? SheetBackdrop : InertBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => isMounted.current && onClose()}
    >
      <SheetContext value>
        {isTall && (
          <View
            aria-hidden={isCovered}
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={styles.pinned}
          >
            {header}
            {pinned}
          </View>
        )}
        <BottomSheetScrollView
          ref={scrollViewRef}
          onLayout={isTall ? undefined : scrollToFocusedInput}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={isTall ? 'on-drag' : 'none'}
          automaticallyAdjustKeyboardInsets={isTall}
        >
          <View
            ref={contentRef}
            aria-modal={!isTall}
            aria-hidden={isCovered}
            collapsable={false}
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

const styles = StyleSheet.create({
  pinned: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
