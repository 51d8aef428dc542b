import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  QueuedShiftDetail,
  type QueuedShiftReference,
} from '@/components/timesheet/queued-shift-detail';
import { StoredShiftDetail } from '@/components/timesheet/stored-shift-detail';

export function ShiftDetailScreen({
  route: { params },
}: StaticScreenProps<{ shiftId: string } | QueuedShiftReference>): ReactElement {
  return 'shiftId' in params ? (
    <StoredShiftDetail {...params} />
  ) : (
    <QueuedShiftDetail {...params} />
  );
}
