import { useState } from 'react';

import { createStyles } from '../theme';

/** Returns the scroll view props that draw a line along its top edge while content is under it. */
export function useScrollEdge() {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: isScrolled ? styles.scrolled : styles.unscrolled,
    scrollEventThrottle: 16,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };
}

const useStyles = createStyles(({ colors }) => ({
  unscrolled: { borderTopWidth: 1, borderTopColor: 'transparent' },
  scrolled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
