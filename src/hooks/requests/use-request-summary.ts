import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import type { OwnRequest } from '@/lib/requests/own-request';
import { type RequestSummary, summariseRequest } from '@/lib/requests/request-summary';

export function useRequestSummary(request: OwnRequest): RequestSummary {
  const { t } = useTranslation();
  return summariseRequest(request, t, useFormat());
}
