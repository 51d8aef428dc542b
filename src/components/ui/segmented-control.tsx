import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const hasShortLines = useHasShortLines();
  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx('flex-row rounded-field bg-control px-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            className="min-h-12 shrink grow py-1 active:opacity-70"
          >
            <View
              style={isSelected ? SHADOWS.raised : undefined}
              className={clsx(
                'grow items-center justify-center rounded-tile',
                hasShortLines ? 'px-1' : 'px-2.5',
                isSelected ? 'bg-card' : 'bg-control',
              )}
            >
              <Text
                variant="control"
                color={isSelected ? 'foreground' : 'secondary'}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
