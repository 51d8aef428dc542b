import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';

/** Warns about queued punches, or shows nothing when there are none. */
export function UnsentPunchesNotice({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnsentPunches().length;

  return count > 0 ? (
    <Notice
      tone="warning"
      icon="sync"
      title={t('profile.unsentPunches', { count })}
      message={message}
      isAnnounced
    />
  ) : null;
}
