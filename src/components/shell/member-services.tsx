import { useLanguageSync } from '@/hooks/account/use-language-sync';
import { useBackgroundSharing } from '@/hooks/clock/use-background-sharing';
import { usePunchSending } from '@/hooks/clock/use-punch-sending';

/** Runs what must continue on every screen while a member is signed in. */
export function MemberServices(): null {
  usePunchSending();
  useBackgroundSharing();
  useLanguageSync();
  return null;
}
