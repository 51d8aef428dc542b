import type { ReactElement } from 'react';

import type { LeaveApproval } from '@/api/generated';
import { ConcurrentLeaves } from '@/components/approvals/concurrent-leaves';
import { SubjectHeading } from '@/components/approvals/subject-heading';
import { AttachmentRow } from '@/components/files/attachment-row';
import { ReviewComment } from '@/components/requests/review-comment';
import { useRequestSummary } from '@/hooks/requests/use-request-summary';

export function LeaveSubject({ item }: { item: LeaveApproval }): ReactElement {
  const { title, subtitle } = useRequestSummary(item.request);
  const { note, document } = item.request;
  return (
    <>
      <SubjectHeading title={title} subtitle={subtitle} />
      {note !== null && <ReviewComment comment={note} />}
      {document && <AttachmentRow file={document} />}
      <ConcurrentLeaves leaves={item.concurrentLeaves} totalCount={item.concurrentLeaveCount} />
    </>
  );
}
