import { use } from 'react';

import type { Adapters } from '@/adapters';
import { AdaptersContext } from '@/providers/adapters-context';

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters was called outside AdaptersContext');
  }
  return adapters;
}
