import type { ReactElement } from 'react';

import type { OffsiteRequestRead } from '@/api/generated';
import { SubjectHeading } from '@/components/approvals/subject-heading';
import { ReviewComment } from '@/components/requests/review-comment';
import { useRequestSummary } from '@/hooks/requests/use-request-summary';

export function OffsiteSubject({ offsite }: { offsite: OffsiteRequestRead }): ReactElement {
  const { title, subtitle } = useRequestSummary(offsite);
  return (
    <>
      <SubjectHeading title={title} subtitle={subtitle} />
      <ReviewComment comment={offsite.reason} />
    </>
  );
}
