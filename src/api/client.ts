import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseErrorBody } from './errors';
import type { paths } from './schema';
import type { Topic } from './types';

export type ApiClient = Client<paths>;
export type ApiCall<Data> = Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Makes the next `getAccessToken` refresh, unless `accessToken` was already replaced. */
  discardAccessToken(accessToken: string): void;
}

interface ClientOptions {
  tokenSource?: AccessTokenSource;
  onTopicsChanged?: (topics: Topic[]) => void;
  timeoutMilliseconds?: number;
}

const DEFAULT_TIMEOUT_MILLISECONDS = 15_000;

export function createApiClient(baseUrl: string, options: ClientOptions = {}): ApiClient {
  const {
    tokenSource,
    onTopicsChanged,
    timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS,
  } = options;

  async function sendAttempt(request: Request): Promise<Response> {
    const accessToken = await tokenSource?.getAccessToken();
    const attempt = request.clone();
    if (accessToken) attempt.headers.set('Authorization', `Bearer ${accessToken}`);
    const response = await fetchWithTimeout(attempt, timeoutMilliseconds);
    if (accessToken && response.status === 401) tokenSource?.discardAccessToken(accessToken);
    return response;
  }

  async function sendRequest(request: Request): Promise<Response> {
    let response = await sendAttempt(request);
    if (tokenSource && response.status === 401) response = await sendAttempt(request);
    const changedTopics = response.headers.get('Changed-Topics');
    if (changedTopics) onTopicsChanged?.(changedTopics.split(',') as Topic[]);
    return response;
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

async function fetchWithTimeout(request: Request, timeoutMilliseconds: number): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMilliseconds);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (error) {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network', String(error));
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the body of a successful call, or throws its ApiError. */
export async function unwrapResponse<Data>(call: ApiCall<Data>): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw parseErrorBody(error, response.status);
  return data as Data;
}
