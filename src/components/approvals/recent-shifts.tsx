import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { RecentShift } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export function RecentShifts({ shifts }: { shifts: readonly RecentShift[] }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasShortLines = useHasShortLines();
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormat();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 border-t border-border pt-2">
      {shifts.length === 0 && (
        <Text variant="caption" color="secondary" className="pt-1">
          {t('approvals.noShifts')}
        </Text>
      )}
      {shifts.map(({ id, date, netMin }) => {
        const day = formatDate(date, 'weekdayShort');
        const duration = netMin === null ? t('approvals.onClock') : formatDuration(netMin);
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={t('approvals.recentShift', { day, duration })}
            onPress={() => {
              navigation.navigate('ShiftDetail', { shiftId: id });
            }}
            className={clsx(
              'min-h-11 active:opacity-60',
              isLargeText && 'w-full',
              isLargeText && !hasShortLines
                ? 'flex-row flex-wrap items-center justify-between'
                : 'justify-center',
              hasShortLines && 'py-1',
            )}
          >
            <Text variant="caption" color="secondary">
              {day}
            </Text>
            <Text variant="control">{duration}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
