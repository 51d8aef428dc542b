import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Presence, TeamCounts } from '@/api/generated';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const FIGURES = [
  { presence: 'on_clock', countName: 'onClock' },
  { presence: 'on_break', countName: 'onBreak' },
  { presence: 'on_leave', countName: 'onLeave' },
  { presence: 'off', countName: 'off' },
] as const;

interface PresenceSummaryProps {
  counts: TeamCounts;
  selectedPresence: Presence | undefined;
  onSelect: (presence: Presence | undefined) => void;
}

/** The board's four counts. Each is also a switch that filters the list. */
export function PresenceSummary({
  counts,
  selectedPresence,
  onSelect,
}: PresenceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <HeroCard>
      <View className="-m-3 flex-row flex-wrap">
        {FIGURES.map(({ presence, countName }) => {
          const label = t(`team.presence.${presence}`);
          const isSelected = presence === selectedPresence;
          const color = isSelected ? 'accent' : 'onAccent';
          return (
            <Pressable
              key={presence}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t('team.board.figure', { label, total: counts[countName] })}
              onPress={() => {
                onSelect(isSelected ? undefined : presence);
              }}
              className={clsx(
                'grow items-center rounded-field px-1.5 py-2.5 active:opacity-60',
                isLargeText ? 'w-1/2' : 'min-w-[21%]',
                isSelected ? 'bg-onAccent' : 'bg-onAccent/0',
              )}
            >
              <Text variant="title" color={color} isTabular>
                {counts[countName]}
              </Text>
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </HeroCard>
  );
}
