import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReviewComment } from '@/components/requests/review-comment';
import { TimelineStep } from '@/components/requests/timeline-step';
import { Card } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { STATUS_STYLES } from '@/constants/request-styles';
import { useMembership } from '@/hooks/account/use-membership';
import { useFormat } from '@/hooks/use-format';
import type { RequestLifecycle } from '@/lib/requests/own-request';

/** When a request of any kind was sent, and its decision with the manager's comment. */
export function RequestProgress({ request }: { request: RequestLifecycle }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOwn = useMembership().member.id === request.memberId;
  const { status, createdAt, decidedAt, reviewerName, reviewComment } = request;
  const decisionTime = decidedAt && formatDateTime(decidedAt);
  return (
    <>
      <GroupLabel>{t('requests.progress.title')}</GroupLabel>
      <Card className="gap-3">
        <View>
          <TimelineStep
            icon="send"
            tone="neutral"
            title={t('requests.progress.sent')}
            subtitle={formatDateTime(createdAt)}
          />
          <TimelineStep
            {...STATUS_STYLES[status]}
            isLast
            title={t(`requests.progress.${status}`, { name: reviewerName ?? '' })}
            subtitle={
              status === 'pending' && isOwn ? t('requests.progress.pendingHint') : decisionTime
            }
          />
        </View>
        {reviewComment !== null && <ReviewComment comment={reviewComment} />}
      </Card>
    </>
  );
}
