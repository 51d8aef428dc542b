import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';

export interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Stays under the title while the body scrolls. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, actions, toolbar, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-5 py-2">
        <View className="min-h-11 flex-row items-center gap-2">
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1"
          >
            {title}
          </Text>
          {actions}
        </View>
        {toolbar}
      </View>
      {children}
    </View>
  );
}

/** What a tab with several sections hands to the section that draws its `TabScreen`. */
export type TabSectionProps = Pick<TabScreenProps, 'title' | 'toolbar'>;
