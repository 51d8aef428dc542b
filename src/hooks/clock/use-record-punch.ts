import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/hooks/account/use-membership';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { useAdapters } from '@/hooks/use-adapters';
import { type PunchIntent, recordPunch } from '@/stores/punch-recording';

/** A punch is stored before any prompt. `showRationale` leads to the system prompt for a clock-in. */
export function useRecordPunch(
  showRationale: () => Promise<unknown>,
): (intent: PunchIntent) => void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { email } = useMembership();
  const { access, requestAccess } = useLocationAccess();
  return (intent) => {
    // A later punch needs the prompt again when "Allow Once" has expired during the shift.
    const showPrompt = intent.kind === 'in' ? showRationale : requestAccess;
    const needsPrompt = access === 'undetermined';
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    recordPunch(adapters, email, intent, needsPrompt ? showPrompt : undefined).catch(() => {
      showToast(t('clock.storageFailed'), 'danger');
    });
  };
}
