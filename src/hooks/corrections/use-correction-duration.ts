import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CorrectionDuration, GetCorrectionDurationData } from '@/api/generated';
import { getCorrectionDurationOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useCorrectionDuration(
  span: GetCorrectionDurationData['query'],
): UseQueryResult<CorrectionDuration> {
  return useQuery({
    ...getCorrectionDurationOptions({ query: span }),
    meta: { isTransient: true },
  });
}
