import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchRead } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { STATUS_STYLES } from '@/constants/request-styles';

/** Why a punch has left the queue. With no review, an off-site request has covered it. */
export function PunchOutcome({ punch }: { punch: PunchRead }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...STATUS_STYLES[punch.reviewStatus === 'rejected' ? 'rejected' : 'approved']}
      title={t(`approvals.punchOutcome.${punch.reviewStatus}`, { name: punch.reviewerName ?? '' })}
      message={punch.reviewComment}
    />
  );
}
