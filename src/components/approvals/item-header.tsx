import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalRead } from '@/api/generated';
import { CardHeader } from '@/components/ui/card-header';
import { Chip } from '@/components/ui/chip';
import { APPROVAL_TYPE_STYLES } from '@/constants/approval-styles';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/durations';
import { getBreakType } from '@/lib/timesheet/shift-segments';

interface ItemHeaderProps {
  item: ApprovalRead;
  leading: ReactNode;
}

export function ItemHeader({ item, leading }: ItemHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const age = formatAge(item.submittedAt, useNow(MINUTE_MS));

  function describeSubmission(): string {
    if (item.type !== 'punch') {
      return t(item.version > 1 ? 'approvals.sentAndEdited' : 'approvals.sent', { age });
    }
    const { kind } = item.punch;
    return t(`timesheet.punch.${kind === 'break_start' ? getBreakType(item.punch) : kind}`);
  }

  return (
    <CardHeader
      leading={leading}
      title={item.memberName}
      subtitle={describeSubmission()}
      chip={<Chip label={t(`approvals.types.${item.type}`)} {...APPROVAL_TYPE_STYLES[item.type]} />}
    />
  );
}
