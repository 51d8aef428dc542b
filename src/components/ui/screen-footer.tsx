import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a stack screen's main buttons under its body, and above the keyboard while that is open. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-3 bg-page px-5 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
        {...props}
      />
    </KeyboardStickyView>
  );
}
