import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createRequestHeaders } from '@/api/client';
import type { ReportName } from '@/api/generated';
import { useAdapters } from '@/hooks/use-adapters';
import type { DateRange } from '@/lib/exports/date-ranges';
import { loadSessionToken } from '@/stores/session';

interface ExportChoice {
  report: ReportName;
  range: DateRange;
}

/** Downloads a report straight to a file, and opens the system's share sheet for it. */
export function useShareExport(): UseMutationResult<void, Error, ExportChoice> {
  const { files, network, tokenStorage } = useAdapters();
  return useMutation({
    mutationFn: async ({ report, range }) => {
      const file = await files.downloadFile({
        url: `${network.apiUrl}/exports/${report}?from=${range.from}&to=${range.to}`,
        headers: createRequestHeaders(await loadSessionToken(tokenStorage)),
        name: `shiftmark-${report}-${range.from}-to-${range.to}.csv`,
        mimeType: 'text/csv',
      });
      await files.shareFile(file);
    },
  });
}
