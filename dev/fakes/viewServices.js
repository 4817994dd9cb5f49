import { Children, cloneElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

// A phone with a notch and a home indicator, and a small one with neither.
const TALL_PHONE_INSETS = { top: 54, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_TALL_PHONE_HEIGHT = 700;

export function getPhoneInsets(windowHeight) {
  return windowHeight >= MIN_TALL_PHONE_HEIGHT
    ? TALL_PHONE_INSETS
    : SMALL_PHONE_INSETS;
}

function SafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={getPhoneInsets(height)}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/** Fills each leaf view, as react-native-skeleton-placeholder does, without the shimmer. */
function Skeleton({ backgroundColor, children }) {
  function fillLeaves(element) {
    const { children: nested, style } = element.props;
    return nested
      ? cloneElement(element, undefined, Children.map(nested, fillLeaves))
      : cloneElement(element, { style: [style, { backgroundColor }] });
  }
  return fillLeaves(children);
}

export const fakeViewServices = { SafeAreaProvider, Skeleton };
