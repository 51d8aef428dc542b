import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Puts two buttons side by side, or one under the other when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <View key={button.key} className="min-w-[48%] max-w-full grow">
          {button}
        </View>
      ))}
    </View>
  );
}
