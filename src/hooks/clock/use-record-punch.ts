import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/hooks/account/use-membership';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { useAdapters } from '@/hooks/use-adapters';
import { type PunchIntent, recordPunch } from '@/stores/punch-recording';

export function useRecordPunch(): (intent: PunchIntent) => void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { email } = useMembership();
  const { access, requestAccess } = useLocationAccess();
  return (intent) => {
    // "Allow Once" expires during a shift. A clock-in has had its rationale and prompt already.
    const needsPrompt = access === 'undetermined' && intent.kind !== 'in';
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    recordPunch(adapters, email, intent, needsPrompt ? requestAccess : undefined).catch(() => {
      showToast(t('clock.storageFailed'), 'danger');
    });
  };
}
