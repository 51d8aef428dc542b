import type { PunchKind } from '@/api/generated';
import type { IconName } from '@/constants/icons';

export const PUNCH_ICONS: Record<PunchKind, IconName> = {
  in: 'play',
  break_start: 'break',
  break_end: 'resume',
  out: 'stop',
};
