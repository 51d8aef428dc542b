import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';

export function ApprovalSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-4">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="size-11 rounded-full" />
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
            <SkeletonBlock className="ms-auto h-6 w-16 rounded-full" />
          </View>
          <SkeletonBlock className="h-4 w-3/5 rounded-full" />
          <SkeletonBlock className="h-20 rounded-tile" />
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-12 flex-1 rounded-field" />
            <SkeletonBlock className="h-12 flex-1 rounded-field" />
          </View>
        </Card>
      ))}
    </>
  );
}
