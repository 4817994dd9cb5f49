import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetIdsContext = createContext([]);
const SetSheetIdsContext = createContext(null);

/** Tracks the open sheets, so that screen readers reach only the topmost one. */
export function SheetStackProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <SheetIdsContext value={sheetIds}>{children}</SheetIdsContext>
    </SetSheetIdsContext>
  );
}

/** Registers a sheet while the caller is mounted. Returns whether a later sheet covers it. */
export function useSheetRegistration() {
  const sheetId = useId();
  const sheetIds = useContext(SheetIdsContext);
  const setSheetIds = useContext(SetSheetIdsContext);
  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);
  return sheetIds.slice(0, -1).includes(sheetId);
}

/**
 * Hides `children` from screen readers while a sheet is open. `aria-modal` cannot: it hides only
 * the siblings of its view, and only on iOS.
 */
export function SheetUnderlay({ children }) {
  const isCovered = useContext(SheetIdsContext).length > 0;
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
