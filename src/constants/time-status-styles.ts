import type { TileStyle } from '@/constants/request-styles';
import type { TimeStatus } from '@/lib/timesheet/shift-status';

export const TIME_STATUS_STYLES: Record<TimeStatus, TileStyle> = {
  pendingSync: { icon: 'sync', tone: 'info' },
  voided: { icon: 'void', tone: 'neutral' },
  onClock: { icon: 'timer', tone: 'success' },
  onBreak: { icon: 'break', tone: 'info' },
  correctionPending: { icon: 'hourglass', tone: 'warning' },
  autoClosed: { icon: 'warning', tone: 'warning' },
  flagged: { icon: 'flag', tone: 'warning' },
  rejected: { icon: 'closeCircle', tone: 'danger' },
  corrected: { icon: 'edit', tone: 'info' },
  locked: { icon: 'lock', tone: 'neutral' },
  accepted: { icon: 'checkCircle', tone: 'success' },
  verified: { icon: 'verified', tone: 'success' },
};
