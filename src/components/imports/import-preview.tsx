import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/generated';
import { ImportCounts } from '@/components/imports/import-counts';
import { ResultRows } from '@/components/imports/result-rows';
import { IconTile } from '@/components/ui/icon-tile';
import { Initials } from '@/components/ui/initials';
import { Notice } from '@/components/ui/notice';
import type { ImportKind } from '@/hooks/imports/use-import-file';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ImportPreviewProps {
  kind: ImportKind;
  result: ImportResult;
}

export function ImportPreview({ kind, result }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { createdCount, updatedCount } = result;
  const changeCount = createdCount + updatedCount;
  useAnnouncement(
    changeCount > 0 ? t('imports.checked', { createdCount, updatedCount }) : undefined,
  );
  return (
    <>
      <ImportCounts result={result} />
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
          subtitle: detail === name ? null : t('sites.address.text', { address: detail }),
          leading: kind === 'members' ? <Initials name={name} /> : <IconTile icon="site" />,
          chip: isNew
            ? { label: t('imports.counts.createdCount'), tone: 'success' }
            : { label: t('imports.counts.updatedCount'), tone: 'info' },
        }))}
      />
    </>
  );
}
