import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';

/** Puts short fields side by side, or one under another when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const fields = Children.toArray(children);
  const rows = useIsLargeText() ? fields : [fields];
  return (
    <View className="gap-3">
      {rows.map((row, index) => (
        <View key={index} className="flex-row flex-wrap gap-3">
          {row}
        </View>
      ))}
    </View>
  );
}
