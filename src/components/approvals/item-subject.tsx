import type { ReactElement } from 'react';

import type { ApprovalRead } from '@/api/generated';
import { ConcurrentLeaves } from '@/components/approvals/concurrent-leaves';
import { ExpenseSubject } from '@/components/approvals/expense-subject';
import { ItemSummary } from '@/components/approvals/item-summary';
import { PunchSubject } from '@/components/approvals/punch-subject';
import { CorrectionComparison } from '@/components/corrections/correction-comparison';
import { AttachmentRow } from '@/components/files/attachment-row';
import { ReviewComment } from '@/components/requests/review-comment';

/** The part of a card that differs by type: what the manager is asked to decide. */
export function ItemSubject({ item }: { item: ApprovalRead }): ReactElement {
  switch (item.type) {
    case 'punch':
      return <PunchSubject item={item} />;
    case 'expense':
      return <ExpenseSubject item={item} />;
    case 'offsite':
      return (
        <>
          <ItemSummary item={item} />
          <ReviewComment comment={item.request.reason} />
        </>
      );
    case 'leave':
      return (
        <>
          <ItemSummary item={item} />
          {item.request.note !== null && <ReviewComment comment={item.request.note} />}
          {item.request.document && <AttachmentRow file={item.request.document} />}
          <ConcurrentLeaves leaves={item.concurrentLeaves} totalCount={item.concurrentLeaveCount} />
        </>
      );
    case 'correction':
      return (
        <>
          <ItemSummary item={item} />
          <CorrectionComparison correction={item.request} />
          {item.request.reason !== '' && <ReviewComment comment={item.request.reason} />}
        </>
      );
  }
}
