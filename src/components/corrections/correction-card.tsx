import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionRead } from '@/api/generated';
import { CorrectionComparison } from '@/components/corrections/correction-comparison';
import { CorrectionHeading } from '@/components/corrections/correction-heading';
import { CorrectionReason } from '@/components/corrections/correction-reason';
import { ReviewComment } from '@/components/requests/review-comment';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { isDirectCorrection } from '@/lib/corrections/direct-correction';
import { joinDetails } from '@/lib/details';

export function CorrectionCard({ correction }: { correction: CorrectionRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { id, status, decidedAt, reviewerName, reviewComment } = correction;
  return (
    <Card
      className="gap-3"
      onPress={() => {
        navigation.navigate('CorrectionDetail', { correctionId: id });
      }}
    >
      <CorrectionHeading correction={correction} />
      <CorrectionComparison correction={correction} />
      <CorrectionReason correction={correction} />
      {decidedAt !== null && !isDirectCorrection(correction) && (
        <Text variant="caption" color="secondary">
          {joinDetails(
            t(`requests.progress.${status}`, { name: reviewerName ?? '' }),
            formatDateTime(decidedAt),
          )}
        </Text>
      )}
      {reviewComment !== null && <ReviewComment comment={reviewComment} />}
    </Card>
  );
}
