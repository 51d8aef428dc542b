import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalRead } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { APPROVAL_TYPE_STYLES } from '@/constants/approval-styles';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/durations';
import { getBreakType } from '@/lib/timesheet/shift-segments';

interface ItemHeaderProps {
  item: ApprovalRead;
  leading: ReactNode;
}

export function ItemHeader({ item, leading }: ItemHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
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
    <View className="flex-row items-center gap-3">
      {leading}
      <View
        className={clsx(
          'flex-1 gap-x-2 gap-y-1',
          isLargeText ? 'items-start' : 'flex-row items-center',
        )}
      >
        <View className="max-w-full shrink grow">
          <Text variant="rowTitle">{item.memberName}</Text>
          <Text variant="caption" color="secondary">
            {describeSubmission()}
          </Text>
        </View>
        <Chip label={t(`approvals.types.${item.type}`)} {...APPROVAL_TYPE_STYLES[item.type]} />
      </View>
    </View>
  );
}
