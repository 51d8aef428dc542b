import { useLanguageSync } from '@/hooks/account/use-language-sync';
import { useBackgroundSharing } from '@/hooks/clock/use-background-sharing';
import { usePunchSending } from '@/hooks/clock/use-punch-sending';
import { useSavedTimesheet } from '@/hooks/timesheet/use-saved-timesheet';

/** Runs what must continue on every screen while a member is signed in. */
export function MemberServices(): null {
  usePunchSending();
  useBackgroundSharing();
  useLanguageSync();
  useSavedTimesheet();
  return null;
}
