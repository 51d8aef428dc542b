import type { ReactElement } from 'react';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';

export function ShiftSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="h-48 rounded-card" />
      <SkeletonRows isGrouped />
    </>
  );
}
