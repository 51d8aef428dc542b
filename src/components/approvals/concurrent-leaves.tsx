import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConcurrentLeave } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface ConcurrentLeavesProps {
  leaves: readonly ConcurrentLeave[];
  totalCount: number;
}

export function ConcurrentLeaves({ leaves, totalCount }: ConcurrentLeavesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  if (totalCount === 0) {
    return (
      <View className="flex-row items-center gap-2">
        <Icon name="people" size={18} color="success" />
        <Text variant="label" color="success" className="flex-1">
          {t('approvals.leave.nobodyElse')}
        </Text>
      </View>
    );
  }
  const hiddenCount = totalCount - leaves.length;
  return (
    <Notice
      tone="leave"
      icon="people"
      title={t('approvals.leave.alsoOff')}
      message={hiddenCount > 0 ? t('approvals.leave.more', { hiddenCount }) : null}
    >
      {leaves.map(({ id, memberName: name, startDate, endDate, isPending }) => (
        <Text key={id} variant="caption" color="leave">
          {t(isPending ? 'approvals.leave.requested' : 'approvals.leave.approved', {
            name,
            dates: formatDateRange(startDate, endDate),
          })}
        </Text>
      ))}
    </Notice>
  );
}
