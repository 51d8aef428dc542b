import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';

const CARD_COUNT = 4;

export function InboxSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="mt-3 h-3 w-16 rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row gap-3">
          <SkeletonBlock className="size-11 rounded-tile" />
          <View className="flex-1 gap-2.5 py-1">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 rounded-full" />
            <SkeletonBlock className="h-3 w-4/5 rounded-full" />
            <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          </View>
        </Card>
      ))}
    </>
  );
}
