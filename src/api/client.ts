import { AxiosError, type AxiosResponse, create, isAxiosError } from 'axios';

import type { NetworkAdapter } from '@/adapters/network';
import { getRefusal } from '@/api/errors';
import { client } from '@/api/generated/client.gen';
import { invalidateOperations } from '@/api/query-client';
import { i18n } from '@/locales/i18n';

export const REQUEST_TIMEOUT_MS = 20_000;

interface SessionAccess {
  getToken: () => Promise<string | null>;
  onTokenRejected: () => Promise<void>;
}

/** Returns the headers of every API request, for transfers that do not go through axios too. */
export function createRequestHeaders(token: string | null): Record<string, string> {
  return { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
}

/** A captive portal answers any request with 200 and a page; the API's 200 is never HTML. */
function rejectPortalResponse(response: AxiosResponse): AxiosResponse {
  if (response.status === 200 && typeof response.data === 'string') {
    throw new AxiosError('The response body is not JSON', AxiosError.ERR_BAD_RESPONSE);
  }
  return response;
}

export function configureApiClient(network: NetworkAdapter, session: SessionAccess): void {
  const axios = create({ adapter: network.sendRequest, timeout: REQUEST_TIMEOUT_MS });

  axios.interceptors.request.use(async (config) => {
    config.headers.set(createRequestHeaders(await session.getToken()), false);
    return config;
  });

  axios.interceptors.response.use(rejectPortalResponse, async (error: unknown) => {
    const status = getRefusal(error)?.status;
    if (status === 403) {
      // The member may have been demoted or removed.
      void invalidateOperations('getMe');
    }
    if (status === 401 && isAxiosError(error)) {
      // A late 401 for an earlier session's token must not end the current session.
      const { Authorization } = createRequestHeaders(await session.getToken());
      if (error.config?.headers.Authorization === Authorization) {
        await session.onTokenRejected();
      }
    }
    throw error;
  });

  client.setConfig({ axios, baseURL: network.apiUrl });
}
