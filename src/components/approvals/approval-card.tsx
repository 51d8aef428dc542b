import type { ReactElement } from 'react';

import { DecisionButtons, type DecisionProps } from '@/components/approvals/decision-buttons';
import { DistanceChart } from '@/components/approvals/distance-chart';
import { ItemHeader } from '@/components/approvals/item-header';
import { ItemSubject } from '@/components/approvals/item-subject';
import { OwnItemNotice } from '@/components/approvals/own-item-notice';
import { PendingCoverNotice } from '@/components/approvals/pending-cover-notice';
import { RecentShifts } from '@/components/approvals/recent-shifts';
import { Card } from '@/components/ui/card';
import { Initials } from '@/components/ui/initials';

export function ApprovalCard({ item, onReject }: DecisionProps): ReactElement {
  return (
    <Card className="gap-3">
      <ItemHeader item={item} leading={<Initials name={item.memberName} />} />
      <ItemSubject item={item} />
      {item.type === 'punch' && item.isPending && !item.isOwn && item.pendingOffsiteId !== null && (
        <PendingCoverNotice requestId={item.pendingOffsiteId} />
      )}
      {item.recentPunches.length > 0 && (
        <DistanceChart punches={item.recentPunches} itemId={item.id} />
      )}
      <RecentShifts shifts={item.recentShifts} />
      {item.isPending && item.isOwn && <OwnItemNotice item={item} />}
      {item.isPending && !item.isOwn && <DecisionButtons item={item} onReject={onReject} />}
    </Card>
  );
}
