import { useRef } from 'react';
import { TextInput } from 'react-native';

// Room below the input for its error message.
const BOTTOM_MARGIN = 40;

/**
 * Keeps the focused input in view when its scroll view shrinks, as a sheet's does above the
 * keyboard. `contentRef` belongs on the scroll view's only child.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToFocusedInput(event) {
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top + height + BOTTOM_MARGIN - viewportHeight),
          animated: false,
        }),
    );
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}
