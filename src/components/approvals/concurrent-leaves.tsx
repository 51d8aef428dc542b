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
      {leaves.map(({ id, memberName, startDate, endDate, isPending }) => {
        const dates = formatDateRange(startDate, endDate);
        return (
          <View key={id} accessible className="flex-row flex-wrap gap-x-2">
            <Text variant="label" color="leave" className="shrink">
              {memberName}
            </Text>
            <Text variant="caption" color="leave" className="shrink">
              {isPending ? t('approvals.leave.requested', { dates }) : dates}
            </Text>
          </View>
        );
      })}
    </Notice>
  );
}
