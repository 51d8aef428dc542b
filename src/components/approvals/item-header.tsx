import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ApprovalRead } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { APPROVAL_TYPE_STYLES } from '@/constants/approval-styles';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/durations';
import { getBreakType } from '@/lib/timesheet/shift-segments';

const MIN_NAME_WIDTH = 80;

interface ItemHeaderProps {
  item: ApprovalRead;
  leading: ReactNode;
}

export function ItemHeader({ item, leading }: ItemHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { fontScale } = useWindowDimensions();
  const age = formatAge(item.submittedAt, useNow(MINUTE_MS));
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      {/* The chip wraps under a name that large text has made too wide for both. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
          <Text variant="rowTitle">{item.memberName}</Text>
          <Text variant="caption" color="secondary">
            {item.type === 'punch'
              ? t(
                  `timesheet.punch.${item.punch.kind === 'break_start' ? getBreakType(item.punch) : item.punch.kind}`,
                )
              : t(item.version > 1 ? 'approvals.sentAndEdited' : 'approvals.sent', { age })}
          </Text>
        </View>
        <Chip label={t(`approvals.types.${item.type}`)} {...APPROVAL_TYPE_STYLES[item.type]} />
      </View>
    </View>
  );
}
