import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { FakeSocket } from './fake-socket';

export const API_URL = 'https://api.shiftmark.test';

export interface ApiRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
}

/** An answer with a status other than 200, or with headers. */
export class ApiResponse {
  constructor(
    readonly status: number,
    readonly body: unknown = '',
    readonly headers: Record<string, string> = {},
  ) {}
}

/** A JSON body, null for 204, an `ApiResponse`, or a function that returns or resolves to one. */
export type ApiAnswer = ((request: ApiRequest) => unknown) | object | null;

/** Answers by route, such as `GET /shifts/{id}`. A segment in braces matches any value. */
export type ApiRoutes = Record<string, ApiAnswer>;

export function buildApiError(
  status: number,
  code: string,
  message: string,
  fields?: Record<string, string>,
) {
  return new ApiResponse(status, { code, message, fields });
}

/** The answer of an unreachable API. */
export function failConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function matchesRoute(route: string, { method, path }: ApiRequest) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const url = new URL(config.url ?? '', API_URL);
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Settles as `response` does, unless the request is aborted first. */
function rejectOnAbort(response: Promise<ApiResponse>, { signal }: InternalAxiosRequestConfig) {
  return new Promise<ApiResponse>((resolve, reject) => {
    const handleAbort = () => reject(new CanceledError());
    signal?.addEventListener?.('abort', handleAbort);
    void response
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener?.('abort', handleAbort));
  });
}

export class FakeApi {
  readonly sockets: FakeSocket[] = [];
  private readonly requests: ApiRequest[] = [];
  private readonly routes: [string, ApiAnswer][] = [];

  /** Adds answers. Of several that match a request, the last one added is used. */
  setRoutes(routes: ApiRoutes) {
    this.routes.push(...Object.entries(routes));
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  openSocket() {
    const socket = new FakeSocket();
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  }

  async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = parseRequest(config);
    this.requests.push(request);
    const { status, body, headers } = await rejectOnAbort(this.resolveResponse(request), config);
    const response = {
      config,
      status,
      statusText: '',
      data: body,
      headers: { 'content-type': 'application/json', ...headers },
    };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  private async resolveResponse(request: ApiRequest) {
    const answer = this.routes.findLast(([route]) => matchesRoute(route, request))?.[1];
    if (answer === undefined) {
      return buildApiError(
        404,
        'not_found',
        `No answer is set for ${request.method} ${request.path}`,
      );
    }
    const result = typeof answer === 'function' ? await answer(request) : answer;
    if (result instanceof ApiResponse) return result;
    return result ? new ApiResponse(200, result) : new ApiResponse(204);
  }
}
