import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { OffsiteCover } from '@/hooks/requests/use-offsite-cover';

/** Says what would happen to a punch made outside the zone. */
export function OutsideZoneNotice({ request, action }: OffsiteCover): ReactElement {
  const { t } = useTranslation();
  if (request?.status === 'approved') {
    return (
      <Notice
        tone="success"
        icon="checkCircle"
        title={t('clock.offsite.approved.title')}
        message={t('clock.offsite.approved.message', { time: request.toTime })}
      />
    );
  }
  const state = request ? 'pending' : 'missing';
  return (
    <Notice
      tone="info"
      icon="outsideZone"
      title={t(`clock.offsite.${state}.title`)}
      message={t(`clock.offsite.${state}.message`)}
      actions={[action]}
    />
  );
}
