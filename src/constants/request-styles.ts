import type { ApprovalStatus, ExpenseCategory, LeaveType } from '@/api/generated';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

export interface TileStyle {
  icon: IconName;
  tone: Tone;
}

export const STATUS_STYLES: Record<ApprovalStatus, TileStyle> = {
  pending: { icon: 'hourglass', tone: 'warning' },
  approved: { icon: 'checkCircle', tone: 'success' },
  rejected: { icon: 'closeCircle', tone: 'danger' },
  withdrawn: { icon: 'void', tone: 'neutral' },
};

export const OFFSITE_STYLE: TileStyle = { icon: 'pin', tone: 'info' };

export const LEAVE_TYPE_STYLES: Record<LeaveType, TileStyle> = {
  annual: { icon: 'leave', tone: 'leave' },
  sick: { icon: 'sick', tone: 'info' },
  unpaid: { icon: 'unpaidLeave', tone: 'neutral' },
  other: { icon: 'more', tone: 'neutral' },
};

export const EXPENSE_CATEGORY_STYLES: Record<ExpenseCategory, TileStyle> = {
  travel: { icon: 'travel', tone: 'info' },
  meals: { icon: 'meals', tone: 'warning' },
  supplies: { icon: 'supplies', tone: 'leave' },
  other: { icon: 'more', tone: 'neutral' },
};
