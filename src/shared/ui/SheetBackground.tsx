import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A sheet inside another sheet is outside the provider, and the background is already hidden. */
const SheetCountContext = createContext<(update: (sheetCount: number) => number) => void>(() => {});

/** Hides `children` from screen readers while a sheet covers them. */
export const SheetBackground = ({ children }: { children: ReactNode }) => {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SheetCountContext value={setSheetCount}>
      <View
        // Flattening would move the native screens to another parent on each change.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.background}
      >
        {children}
      </View>
    </SheetCountContext>
  );
};

export const useHiddenBackground = (): void => {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount(sheetCount => sheetCount + 1);
    return () => setSheetCount(sheetCount => sheetCount - 1);
  }, [setSheetCount]);
};

const styles = StyleSheet.create({
  background: { flex: 1 },
});
