import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

interface ResultRowsProps {
  /** The server lists only the first rows of a long result. */
  rows: (ListRowProps & { rowNumber: number })[];
  totalCount: number;
}

export function ResultRows({ rows, totalCount }: ResultRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {rows.map(({ rowNumber, ...rowProps }) => (
          <ListRow key={rowNumber} {...rowProps} />
        ))}
      </RowGroup>
      {totalCount > rows.length && (
        <Text variant="caption" color="secondary" className="text-center">
          {t('imports.moreRows', { rowCount: totalCount - rows.length })}
        </Text>
      )}
    </>
  );
}
