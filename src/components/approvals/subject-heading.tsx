import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface SubjectHeadingProps {
  title: string;
  subtitle: string;
  titleVariant?: 'header' | 'title';
}

export function SubjectHeading({
  title,
  subtitle,
  titleVariant = 'header',
}: SubjectHeadingProps): ReactElement {
  return (
    <View className="shrink grow">
      <Text variant={titleVariant}>{title}</Text>
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </View>
  );
}
