import { useLanguageSync } from '@/hooks/account/use-language-sync';
import { useLastOrganisationSync } from '@/hooks/auth/use-last-organisation';
import { useBackgroundSharing } from '@/hooks/clock/use-background-sharing';
import { usePunchSending } from '@/hooks/clock/use-punch-sending';
import { useSavedTimesheet } from '@/hooks/timesheet/use-saved-timesheet';

/** Runs what must continue on every screen while a member is signed in. */
export function MemberServices(): null {
  usePunchSending();
  useBackgroundSharing();
  useLanguageSync();
  useLastOrganisationSync();
  useSavedTimesheet();
  return null;
}
