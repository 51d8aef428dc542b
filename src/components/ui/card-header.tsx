import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface CardHeaderProps {
  /** An element of 44 pt, such as an `IconTile` or `Initials`. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  chip: ReactNode;
}

/**
 * The first row of a card. The chip moves under the text when the row is too narrow. At a large text
 * size the text takes the whole width, under the other two.
 */
export function CardHeader({ leading, title, subtitle, chip }: CardHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const texts = (
    <>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </>
  );
  if (isLargeText) {
    return (
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2">
          {leading}
          {chip}
        </View>
        {texts}
      </View>
    );
  }
  return (
    <View className="flex-row items-start gap-3">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-start gap-x-2">
        <View className="min-h-11 shrink grow basis-32 justify-center">{texts}</View>
        <View className="max-w-full pt-2">{chip}</View>
      </View>
    </View>
  );
}
