import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchRead } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { useIsManager } from '@/hooks/account/use-membership';
import { useOffsiteCover } from '@/hooks/requests/use-offsite-cover';

interface PendingReviewNoticeProps {
  punch: PunchRead;
  isOwn: boolean;
}

/** A flagged punch that no manager has decided yet, with the ways to settle it. */
export function PendingReviewNotice({ punch, isOwn }: PendingReviewNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const offsiteCover = useOffsiteCover(punch.at);
  const canRequestCover = isOwn && punch.reasonCodes.includes('outside_zone');
  const reviewAction = {
    label: t('timesheet.punch.review'),
    onPress: () => {
      navigation.navigate('ApprovalDetail', { itemId: punch.id });
    },
  };
  const reader = isOwn ? 'own' : 'other';
  return (
    <Notice
      tone="warning"
      icon="hourglass"
      title={punch.reasons.join('\n')}
      message={t(`timesheet.punch.inReview.${punch.method === 'system' ? 'autoClosed' : reader}`)}
      actions={[
        ...(canRequestCover ? [offsiteCover.action] : []),
        ...(isManager ? [reviewAction] : []),
      ]}
    />
  );
}
