import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ReportName } from '@/api/generated';
import { useShareDownload } from '@/hooks/use-share-download';
import type { DateRange } from '@/lib/exports/date-ranges';

interface ExportChoice {
  report: ReportName;
  range: DateRange;
}

export function useShareExport(): UseMutationResult<void, Error, ExportChoice> {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: ({ report, range }) =>
      shareDownload({
        path: `/exports/${report}?from=${range.from}&to=${range.to}`,
        name: `shiftmark-${report}-${range.from}-to-${range.to}.csv`,
        mimeType: 'text/csv',
      }),
  });
}
