import type { ReactElement } from 'react';

import { PunchStep } from '@/components/timesheet/punch-step';
import { toTimedPunch } from '@/lib/timesheet/shift-segments';
import type { QueuedPunch } from '@/stores/punch-queue';

interface QueuedPunchStepsProps {
  punches: QueuedPunch[];
  shiftDate: string;
}

/** The last rows of a shift's timeline: the punches that the server does not have yet. */
export function QueuedPunchSteps({ punches, shiftDate }: QueuedPunchStepsProps): ReactElement[] {
  return punches.map((punch) => (
    <PunchStep
      key={punch.localId}
      punch={toTimedPunch(punch)}
      shiftDate={shiftDate}
      status="pendingSync"
      isLast={punch === punches.at(-1)}
    />
  ));
}
