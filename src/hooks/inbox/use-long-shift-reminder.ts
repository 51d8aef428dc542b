import { useEffect } from 'react';

import { runUnattended } from '@/api/unattended';
import { useMembership } from '@/hooks/account/use-membership';
import { useClockView } from '@/hooks/clock/use-clock';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { cancelLongShiftReminder, scheduleLongShiftReminder } from '@/stores/long-shift-reminder';

/** Keeps the device's 16-hour reminder in step with the running shift, queued punches included. */
export function useLongShiftReminder(): void {
  const { crashReports, notifications } = useAdapters();
  const { member } = useMembership();
  const { access } = useNotificationAccess();
  const clockView = useClockView();
  // The text is fixed when the reminder is scheduled, so a new language schedules it again.
  const language = useLanguage();
  const isLoaded = clockView !== undefined && access !== undefined;
  const isEnabled = member.notifyReminders && access === 'granted';
  const shiftStartAt = isEnabled ? clockView?.runningShift?.startAt : undefined;

  useEffect(() => {
    if (isLoaded) {
      const update = shiftStartAt
        ? scheduleLongShiftReminder(notifications, shiftStartAt)
        : cancelLongShiftReminder(notifications);
      runUnattended(update, crashReports);
    }
  }, [crashReports, notifications, isLoaded, shiftStartAt, language]);
}
