import type { ApprovalType } from '@/api/generated';
import { OFFSITE_STYLE, type TileStyle } from '@/constants/request-styles';

export const APPROVAL_TYPES: ApprovalType[] = [
  'punch',
  'offsite',
  'leave',
  'expense',
  'correction',
];

export const APPROVAL_TYPE_STYLES: Record<ApprovalType, TileStyle> = {
  punch: { icon: 'flag', tone: 'warning' },
  offsite: OFFSITE_STYLE,
  leave: { icon: 'leave', tone: 'leave' },
  expense: { icon: 'receipt', tone: 'info' },
  correction: { icon: 'correction', tone: 'neutral' },
};
