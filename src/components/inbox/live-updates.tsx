import { useServerEvents } from '@/hooks/events/use-server-events';
import { useDeviceRegistration } from '@/hooks/inbox/use-device-registration';
import { useLongShiftReminder } from '@/hooks/inbox/use-long-shift-reminder';
import { useNotificationPrompt } from '@/hooks/inbox/use-notification-prompt';
import { useNotificationTaps } from '@/hooks/inbox/use-notification-taps';

/** Runs the event socket and the device's notifications for as long as a member is signed in. */
export function LiveUpdates(): null {
  useServerEvents();
  useNotificationTaps();
  useNotificationPrompt();
  useDeviceRegistration();
  useLongShiftReminder();
  return null;
}
