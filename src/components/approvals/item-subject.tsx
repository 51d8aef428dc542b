import type { ReactElement } from 'react';

import type { ApprovalRead } from '@/api/generated';
import { CorrectionSubject } from '@/components/approvals/correction-subject';
import { ExpenseSubject } from '@/components/approvals/expense-subject';
import { LeaveSubject } from '@/components/approvals/leave-subject';
import { OffsiteSubject } from '@/components/approvals/offsite-subject';
import { PunchSubject } from '@/components/approvals/punch-subject';

/** The part of a card that differs by type: what the manager is asked to decide. */
export function ItemSubject({ item }: { item: ApprovalRead }): ReactElement {
  switch (item.type) {
    case 'punch':
      return <PunchSubject punch={item.punch} />;
    case 'offsite':
      return <OffsiteSubject offsite={item.request} />;
    case 'leave':
      return <LeaveSubject item={item} />;
    case 'expense':
      return <ExpenseSubject expense={item.request} />;
    case 'correction':
      return <CorrectionSubject correction={item.request} />;
  }
}
