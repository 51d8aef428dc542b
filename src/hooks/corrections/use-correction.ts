import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CorrectionRead } from '@/api/generated';
import { getCorrectionOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useCorrection(correctionId: string): UseQueryResult<CorrectionRead> {
  return useQuery(getCorrectionOptions({ path: { id: correctionId } }));
}
