import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionRead } from '@/api/generated';
import { SubjectHeading } from '@/components/approvals/subject-heading';
import { CorrectionComparison } from '@/components/corrections/correction-comparison';
import { ReviewComment } from '@/components/requests/review-comment';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';

export function CorrectionSubject({ correction }: { correction: CorrectionRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <SubjectHeading
        title={t(`corrections.action.${correction.action}`)}
        subtitle={joinDetails(formatDate(correction.date, 'weekdayShort'), correction.siteName)}
      />
      <CorrectionComparison correction={correction} />
      {correction.reason !== '' && <ReviewComment comment={correction.reason} />}
    </>
  );
}
