import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides the screens from screen readers until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => {
    useOpenSheetCount.setState((count) => count - 1);
  };
}

/** Renders the sheets of `children` above them. The library's sheets are not modal by themselves. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <View
        // Flattening this view would move the native screens to another parent with each sheet.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
