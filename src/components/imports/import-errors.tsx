import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/generated';
import { ResultRows } from '@/components/imports/result-rows';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';

export function ImportErrors({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        icon="error"
        title={t('imports.errorCount', { count: result.errorCount })}
        message={t('imports.errorsMessage')}
        isAnnounced
      />
      <ResultRows
        totalCount={result.errorCount}
        rows={result.errors.map(({ row, message }) => ({
          rowNumber: row,
          title: t('imports.row', { row }),
          subtitle: message,
          leading: <IconTile icon="table" tone="danger" />,
        }))}
      />
    </>
  );
}
