import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentPadding } from '@/hooks/use-content-padding';

/** The scrolling body of a screen that loads nothing. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const padding = useContentPadding();
  return (
    <ScrollView contentContainerStyle={padding} keyboardShouldPersistTaps="handled">
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
