import { refreshSessionRoute, type TokenPair } from '@balam/contract/auth';
import type { ErrorResponse } from '@balam/contract/errors';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@balam/contract/limits';
import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type CreateAxiosDefaults,
} from 'axios';
import { buildRequest, type ApiRequest } from './apiRequest';
import type { RequestError } from './requestError';
import type { SessionStore, StoredSession } from './sessionStore';

export type ApiOptions = Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;
export type ApiResult<Data = unknown> = { data: Data; error?: undefined } | { error: RequestError };

const REQUEST_TIMEOUT_MS = 10_000;
const SESSION_ENDED: RequestError = {
  code: 'UNAUTHORIZED',
  status: 401,
  message: 'The session ended during the request',
};

interface ApiClientDependencies {
  sessionStore: SessionStore;
  appVersion: string;
  getLanguage: () => string;
  /** Called when the server refuses the current session's refresh token. */
  onSessionRefused: () => void;
}

/** Any failure without the API's own error body, such as a proxy's 502, means it is unreachable. */
function buildRequestError(error: unknown): RequestError {
  const response = isAxiosError<ErrorResponse | null>(error) ? error.response : undefined;
  if (!response?.data?.code) {
    return { code: 'UNREACHABLE', status: 0, message: 'The API did not answer' };
  }
  const { data, status } = response;
  const retryAt = data.retryAfterSeconds ? Date.now() + data.retryAfterSeconds * 1000 : undefined;
  return { ...data, status, retryAt };
}

function isAccessTokenExpired({ refreshedAt }: StoredSession): boolean {
  return Date.now() - refreshedAt >= ACCESS_TOKEN_LIFETIME_MINUTES * 60_000;
}

/** Sends requests with the session's access token, and refreshes it once after a 401. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly refreshesByToken = new Map<string, Promise<ApiResult>>();

  constructor(
    options: ApiOptions,
    private readonly dependencies: ApiClientDependencies,
  ) {
    this.http = createAxios({
      ...options,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  async sendRequest(request: ApiRequest): Promise<ApiResult> {
    const { sessionStore } = this.dependencies;
    const session = request.isPublic ? null : sessionStore.getSession();
    if (!session) return this.sendOnce(request);

    if (!isAccessTokenExpired(session)) {
      const result = await this.sendOnce(request, session.accessToken);
      if (result.error?.status !== 401) return result;
    }

    // A different current token means that another request has already refreshed it.
    if (sessionStore.getSession()?.accessToken === session.accessToken) {
      const refreshResult = await this.joinRefresh(session);
      if (refreshResult.error) return refreshResult;
    }
    const currentSession = sessionStore.getSession();
    return currentSession?.id === session.id
      ? this.sendOnce(request, currentSession.accessToken)
      : { error: SESSION_ENDED };
  }

  private joinRefresh(session: StoredSession): Promise<ApiResult> {
    const { refreshToken } = session;
    const refresh =
      this.refreshesByToken.get(refreshToken) ??
      this.refreshTokens(session).finally(() => this.refreshesByToken.delete(refreshToken));
    this.refreshesByToken.set(refreshToken, refresh);
    return refresh;
  }

  private async refreshTokens({ id, refreshToken }: StoredSession): Promise<ApiResult> {
    const { sessionStore, onSessionRefused } = this.dependencies;
    const result = await this.sendOnce<TokenPair>(
      buildRequest(refreshSessionRoute, { body: { refreshToken } }),
    );
    if (!result.error) {
      await sessionStore.updateSession(id, { ...result.data, refreshedAt: Date.now() });
    } else if (result.error.status === 401 && sessionStore.getSession()?.id === id) {
      onSessionRefused();
    }
    return result;
  }

  private async sendOnce<Data>(
    request: ApiRequest,
    accessToken?: string,
  ): Promise<ApiResult<Data>> {
    const startTime = Date.now();
    try {
      const { data } = await this.http.request<Data>({
        method: request.method,
        url: request.url,
        params: request.querystring,
        data: request.body,
        headers: {
          ...request.headers,
          // `false` stops axios from declaring a form body on a request that has none.
          'Content-Type': request.body === undefined ? false : 'application/json',
          'Accept-Language': this.dependencies.getLanguage(),
          'X-App-Version': this.dependencies.appVersion,
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
      });
      // A response that waited while the app was suspended would be timestamped as fresh.
      const isOutdated = request.method === 'GET' && Date.now() - startTime > REQUEST_TIMEOUT_MS;
      return isOutdated ? await this.sendOnce(request, accessToken) : { data };
    } catch (error) {
      return { error: buildRequestError(error) };
    }
  }
}
