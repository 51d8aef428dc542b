import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PunchLines } from '@/components/clock/punch-lines';
import { Notice } from '@/components/ui/notice';
import { usePunchQueue } from '@/stores/punch-queue';

/** Lists the punches that were still on the phone when its user was removed from an organisation. */
export function UnrecordedPunchesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const punches = usePunchQueue((queue) => queue.punches);
  if (punches.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t('auth.welcome.unrecordedTitle')}
      message={t('auth.welcome.unrecordedMessage')}
    >
      <PunchLines punches={punches} tone="warning" />
    </Notice>
  );
}
