import { useShallow } from 'zustand/react/shallow';

import { isUnsent, type QueuedPunch, usePunchQueue } from '@/stores/punch-queue';

export function useUnsentPunches(): QueuedPunch[] {
  return usePunchQueue(useShallow((queue) => queue.punches.filter(isUnsent)));
}
