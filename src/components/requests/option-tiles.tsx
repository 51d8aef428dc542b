import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

/** The window width, at 100% text, below which four labels crowd their tiles. */
const MIN_SINGLE_ROW_WIDTH = 340;

interface OptionTilesProps<Value> {
  label: string;
  options: { value: Value; label: string; icon: IconName }[];
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

/** A single choice among four options, all visible. */
export function OptionTiles<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'card' : 'foreground';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onChange(option.value);
              }}
              style={SHADOWS.card}
              className={clsx(
                'min-h-[72px] grow items-center justify-center gap-1.5 rounded-field py-3 active:opacity-70',
                isSingleRow ? 'basis-1/5' : 'basis-2/5',
                isSelected ? 'bg-foreground' : 'bg-card',
              )}
            >
              <Icon name={option.icon} size={22} color={color} />
              <Text variant="label" color={color} className="text-center">
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
