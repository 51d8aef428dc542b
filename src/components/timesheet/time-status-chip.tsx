import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { TIME_STATUS_STYLES } from '@/constants/time-status-styles';
import type { TimeStatus } from '@/lib/timesheet/shift-status';

export function TimeStatusChip({ status }: { status: TimeStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`timesheet.status.${status}`)} {...TIME_STATUS_STYLES[status]} />;
}
