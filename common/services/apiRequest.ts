import type { Route, RouteRequest } from '@balam/contract/route';

export interface ApiRequest {
  method: Route['method'];
  url: string;
  isPublic: boolean;
  querystring?: unknown;
  headers?: Record<string, string>;
  body?: unknown;
}

type RequestParts = Pick<ApiRequest, 'querystring' | 'headers' | 'body'> & {
  params?: Record<string, string>;
};

export function buildRequest<R extends Route>(route: R, parts: RouteRequest<R>): ApiRequest {
  const { params = {}, ...otherParts } = parts as RequestParts;
  const url = route.url.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return { method: route.method, url, isPublic: route.config?.access === 'public', ...otherParts };
}
