import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResult } from '@/api/generated';
import { ResultRows } from '@/components/imports/result-rows';
import { HeroCard } from '@/components/ui/hero-card';
import { IconTile } from '@/components/ui/icon-tile';
import { Initials } from '@/components/ui/initials';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { ImportKind } from '@/hooks/imports/use-import-file';
import { useAnnouncement } from '@/hooks/use-announcement';

const COUNT_NAMES = ['createdCount', 'updatedCount', 'unchangedCount'] as const;

export function ImportPreview({
  kind,
  result,
}: {
  kind: ImportKind;
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  const { createdCount, updatedCount } = result;
  const changeCount = createdCount + updatedCount;
  useAnnouncement(
    changeCount > 0 ? t('imports.checked', { createdCount, updatedCount }) : undefined,
  );
  return (
    <>
      <HeroCard className="flex-row flex-wrap gap-3">
        {COUNT_NAMES.map((countName) => (
          <View key={countName} accessible className="min-w-16 grow">
            <Text variant="title" isTabular>
              {result[countName]}
            </Text>
            <Text variant="label">{t(`imports.counts.${countName}`)}</Text>
          </View>
        ))}
      </HeroCard>
      {result.ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          title={t('imports.ignoredColumns')}
          message={result.ignoredColumns.join(', ')}
        />
      )}
      {kind === 'members' && createdCount > 0 && (
        <Notice
          tone="info"
          icon="mail"
          title={t('imports.invitationsTitle')}
          message={t('imports.invitationsMessage')}
        />
      )}
      {changeCount === 0 && (
        <Notice
          tone="neutral"
          icon="info"
          title={t('imports.nothingTitle')}
          message={t(result.unchangedCount > 0 ? 'imports.allUnchanged' : 'imports.noRows')}
          isAnnounced
        />
      )}
      <ResultRows
        totalCount={changeCount}
        rows={result.changes.map(({ row, name, detail, isNew }) => ({
          rowNumber: row,
          title: name,
          subtitle: detail === name ? null : detail,
          leading: kind === 'members' ? <Initials name={name} /> : <IconTile icon="site" />,
          chip: isNew
            ? { label: t('imports.counts.createdCount'), tone: 'success' }
            : { label: t('imports.counts.updatedCount'), tone: 'info' },
        }))}
      />
    </>
  );
}
