import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/hooks/account/use-membership';
import { useAdapters } from '@/hooks/use-adapters';
import { type PunchIntent, recordPunch } from '@/stores/punch-recording';

export function useRecordPunch(): (intent: PunchIntent) => void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { email } = useMembership();
  return (intent) => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    recordPunch(adapters, email, intent).catch(() => {
      showToast(t('clock.storageFailed'), 'danger');
    });
  };
}
