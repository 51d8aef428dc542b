import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DateTimeField } from '@/components/ui/date-time-field';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import {
  type DateRange,
  RANGE_PRESETS,
  type RangePreset,
  setRangeEnd,
} from '@/lib/exports/date-ranges';

const RANGE_ENDS = ['from', 'to'] as const;
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2100-12-31';

interface RangeFieldsProps {
  range: DateRange;
  presetRanges: Record<RangePreset, DateRange>;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ range, presetRanges, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const selectedPreset = RANGE_PRESETS.find(
    (preset) => presetRanges[preset].from === range.from && presetRanges[preset].to === range.to,
  );
  return (
    <>
      <View role="radiogroup" aria-label={t('exports.period')} className="flex-row flex-wrap gap-2">
        {RANGE_PRESETS.map((preset) => (
          <Pressable
            key={preset}
            role="radio"
            aria-checked={preset === selectedPreset}
            onPress={() => {
              onChange(presetRanges[preset]);
            }}
            className={clsx(
              'min-h-11 grow basis-2/5 justify-center rounded-field px-3 py-1 active:opacity-70',
              preset === selectedPreset ? 'bg-foreground' : 'bg-card',
            )}
          >
            <Text
              variant="control"
              color={preset === selectedPreset ? 'card' : 'foreground'}
              className="text-center"
            >
              {t(`exports.presets.${preset}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {RANGE_ENDS.map((end) => (
          <DateTimeField
            key={end}
            mode="date"
            dateStyle="medium"
            // Beside an icon, an Arabic date does not fit on one line.
            icon={undefined}
            label={t(`exports.${end}`)}
            value={range[end]}
            minimumDate={MIN_DATE}
            maximumDate={MAX_DATE}
            className={isLargeText ? 'w-full' : 'grow basis-40'}
            onChange={(date) => {
              onChange(setRangeEnd(range, end, date));
            }}
          />
        ))}
      </View>
    </>
  );
}
