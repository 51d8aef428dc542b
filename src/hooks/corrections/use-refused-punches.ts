import { useShallow } from 'zustand/react/shallow';

import { isUnsent, type QueuedPunch, usePunchQueue } from '@/stores/punch-queue';

export function useRefusedPunches(): QueuedPunch[] {
  return usePunchQueue(useShallow((queue) => queue.punches.filter((punch) => !isUnsent(punch))));
}
