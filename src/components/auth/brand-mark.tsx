import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { getTextStyle } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

/** The logo: the app icon's pin and the product's name, the same in every language and text size. */
export function BrandMark(): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={25} height={32} viewBox="-190 -242 380 492">
        <Path
          d="M0 250C-118 146-190 58-190-52a190 190 0 0 1 380 0C190 58 118 146 0 250Z"
          fill={colors.accent}
        />
        <Path
          d="M-80-50-22 8 84-98"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={54}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading" allowFontScaling={false} style={getTextStyle('heading', 'en')}>
        Shiftmark
      </Text>
    </View>
  );
}
