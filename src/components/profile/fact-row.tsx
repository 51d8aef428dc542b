import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

interface FactRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}

/** One point of an explanation. Unlike a `ListRow`, it is set for several lines of reading. */
export function FactRow({ icon, tone, title, body }: FactRowProps): ReactElement {
  const hasShortLines = useHasShortLines();
  return (
    <View accessible className="flex-row gap-3 py-3">
      {!hasShortLines && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="paragraph" color="secondary">
          {body}
        </Text>
      </View>
    </View>
  );
}
