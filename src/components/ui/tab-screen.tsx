import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

/** Fades out the content that scrolls behind the tab bar. */
function ContentFade(): ReactElement {
  const { page } = useColors();
  const height = useBottomTabBarHeight();
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[`${page}00`, page]}
      locations={[0, 0.6]}
      style={{ position: 'absolute', bottom: 0, width: '100%', height }}
    />
  );
}

export interface TabScreenProps {
  title: string;
  /** Follow the title, or move under it when the row is too narrow. */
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
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="title" className="shrink grow">
            {title}
          </Text>
          <View className="min-h-11 flex-row items-center gap-2">{actions}</View>
        </View>
        {toolbar}
      </View>
      {children}
      <ContentFade />
    </View>
  );
}

/** What a tab with several sections hands to the section that draws its `TabScreen`. */
export type TabSectionProps = Pick<TabScreenProps, 'title' | 'toolbar'>;
