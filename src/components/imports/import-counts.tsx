import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResult } from '@/api/generated';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const COUNT_NAMES = ['createdCount', 'updatedCount', 'unchangedCount'] as const;

export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <HeroCard className={isLargeText ? 'gap-2' : 'flex-row'}>
      {COUNT_NAMES.map((countName) => (
        <View
          key={countName}
          accessible
          className={
            isLargeText
              ? 'flex-row flex-wrap items-center gap-x-3'
              : 'min-w-[33%] grow items-center'
          }
        >
          <Text variant="title" isTabular>
            {result[countName]}
          </Text>
          <Text variant="label">{t(`imports.counts.${countName}`)}</Text>
        </View>
      ))}
    </HeroCard>
  );
}
