import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PunchRead } from '@/api/generated';
import { ReviewComment } from '@/components/requests/review-comment';
import { PendingReviewNotice } from '@/components/timesheet/pending-review-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface PunchReviewProps {
  punch: PunchRead;
  isOwn: boolean;
  isCorrected: boolean;
}

/** Why `punch` was flagged, and what a manager has decided about it. */
export function PunchReview({ punch, isOwn, isCorrected }: PunchReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { reviewStatus, reviewerName, reviewedAt, reviewComment } = punch;
  if (reviewStatus === 'none') {
    return (
      <View className="pt-2">
        <PendingReviewNotice punch={punch} isOwn={isOwn} />
      </View>
    );
  }

  const isRejected = reviewStatus === 'rejected';
  const tone = isRejected ? 'danger' : 'neutral';
  return (
    <View className="gap-2 pt-2">
      <Notice
        tone={tone}
        icon="flag"
        title={punch.reasons.join('\n')}
        message={reviewedAt && formatDateTime(reviewedAt)}
      >
        <Text variant="caption" color={tone}>
          {t(`timesheet.punch.${reviewStatus}`, { name: reviewerName ?? '' })}
        </Text>
      </Notice>
      {reviewComment !== null && <ReviewComment comment={reviewComment} />}
      {isRejected && !isCorrected && (
        <Text variant="caption" color="secondary">
          {t('timesheet.punch.rejectedHint')}
        </Text>
      )}
    </View>
  );
}
