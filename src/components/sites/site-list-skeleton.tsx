import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';

function SiteCardSkeleton(): ReactElement {
  return (
    <Card className="flex-row gap-3">
      <SkeletonBlock className="size-11 rounded-full" />
      <View className="flex-1 gap-2 pt-1">
        <SkeletonBlock className="h-4 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3 w-4/5 rounded-full" />
        <View className="flex-row gap-1.5 pt-1.5">
          <SkeletonBlock className="h-6 w-20 rounded-full" />
          <SkeletonBlock className="h-6 w-14 rounded-full" />
        </View>
      </View>
    </Card>
  );
}

export function SiteListSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="h-14 rounded-field" />
      <SkeletonBlock className="mt-3 h-4 w-16 rounded-full" />
      <SiteCardSkeleton />
      <SiteCardSkeleton />
      <SiteCardSkeleton />
    </>
  );
}
