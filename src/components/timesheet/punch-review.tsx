import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PunchRead } from '@/api/generated';
import { ReviewComment } from '@/components/requests/review-comment';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsManager } from '@/hooks/account/use-membership';
import { useFormat } from '@/hooks/use-format';

interface PunchReviewProps {
  punch: PunchRead;
  isOwn: boolean;
  isCorrected: boolean;
}

/** Why `punch` was flagged, and what a manager has decided about it. */
export function PunchReview({ punch, isOwn, isCorrected }: PunchReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { formatDateTime } = useFormat();
  const { reviewStatus, reviewerName, reviewedAt, reviewComment } = punch;
  const title = punch.reasons.join('\n');

  if (reviewStatus === 'none') {
    const reviewAction = {
      label: t('timesheet.punch.review'),
      onPress: () => {
        navigation.navigate('ApprovalDetail', { itemId: punch.id });
      },
    };
    return (
      <View className="pt-2">
        <Notice
          tone="warning"
          icon="hourglass"
          title={title}
          message={t(isOwn ? 'timesheet.punch.inReviewOwn' : 'timesheet.punch.inReviewOther')}
          actions={isManager ? [reviewAction] : []}
        />
      </View>
    );
  }

  const isRejected = reviewStatus === 'rejected';
  return (
    <View className="gap-2 pt-2">
      <Notice
        tone={isRejected ? 'danger' : 'neutral'}
        icon="flag"
        title={title}
        message={t(`timesheet.punch.${reviewStatus}`, {
          name: reviewerName ?? '',
          time: reviewedAt ? formatDateTime(reviewedAt) : '',
        })}
      />
      {reviewComment !== null && <ReviewComment comment={reviewComment} />}
      {isRejected && !isCorrected && (
        <Text variant="caption" color="secondary">
          {t('timesheet.punch.rejectedHint')}
        </Text>
      )}
    </View>
  );
}
