import { refreshSessionRoute } from '@balam/contract/auth';
import type { ErrorResponse } from '@balam/contract/errors';
import type { Route, RouteResponse } from '@balam/contract/route';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

interface RecordedRequest {
  url: string;
  headers: Record<string, unknown>;
  query: unknown;
  body: unknown;
}

type Handler<Response> = (request: RecordedRequest) => Response | Promise<Response>;

/** Thrown by a handler to answer with an error status. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(body.code);
  }
}

function matchesRoute({ method, url }: Route, config: InternalAxiosRequestConfig): boolean {
  const urlPattern = new RegExp(`^${url.replace(/:\w+/g, '[^/]+')}$`);
  return method === config.method?.toUpperCase() && urlPattern.test(config.url ?? '');
}

/**
 * An in-memory fake of the routes. It implements no business rule: it answers what it is given, after
 * checking the request body and the response against the contract.
 */
export class FakeApi {
  isReachable = true;
  /** Answers 401 to every request that needs the session's tokens. */
  isSessionRevoked = false;
  private readonly handlers = new Map<Route, Handler<unknown>>();
  private readonly requests: (RecordedRequest & { route: Route })[] = [];

  setHandler<R extends Route>(route: R, handler: Handler<RouteResponse<R>>): void {
    const [responseSchema] = Object.values(route.schema.response);
    this.handlers.set(route, async (request) => responseSchema?.parse(await handler(request)));
  }

  setResponse<R extends Route>(route: R, response: RouteResponse<R>): void {
    this.setHandler(route, () => response);
  }

  /** Answers with what only a newer server would send, such as an unknown enum value. */
  setUncheckedResponse(route: Route, response: unknown): void {
    this.handlers.set(route, () => response);
  }

  /** Runs `applyWrite` as the server would, and then loses the response. */
  setLostResponse(route: Route, applyWrite: Handler<void>): void {
    this.handlers.set(route, async (request) => {
      await applyWrite(request);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
  }

  setError(route: Route, status: number, body: ErrorResponse): void {
    this.handlers.set(route, () => Promise.reject(new FakeApiError(status, body)));
  }

  listRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: (await this.handleRequest(config)) ?? '' };
    } catch (error) {
      if (error instanceof AxiosError) throw error;
      if (!(error instanceof FakeApiError)) {
        // The app would report a plain rejection as a network error and hide the mistake.
        console.error(error);
        throw error;
      }
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status: error.status,
        data: error.body,
      });
    }
  };

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    const [route, handler] =
      [...this.handlers].find(([candidate]) => matchesRoute(candidate, config)) ?? [];
    if (!route || !handler) {
      throw new Error(`FakeApi has no handler for ${config.method} ${config.url}`);
    }

    const body = route.schema.body?.parse(JSON.parse(String(config.data)));
    const request = {
      route,
      body,
      url: config.url ?? '',
      headers: config.headers.toJSON(),
      query: config.params as unknown,
    };
    this.requests.push(request);
    if (this.isSessionRevoked && (!route.config || route === refreshSessionRoute)) {
      throw new FakeApiError(401, { code: 'UNAUTHORIZED', message: 'The session is revoked' });
    }
    return await handler(request);
  }
}
