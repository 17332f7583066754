import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, type ApiErrorCode } from '@/services/api/core/apiError';
import { httpClient, setApiBaseUrl } from '@/services/api/core/client';
import type { ErrorBody } from '@/services/api/endpoints/api.schemas';

import { createDefaultData, type ApiData } from './data';
import type { RouteRequest } from './route';
import { defaultRoutes, matchRoute, type RouteName, type Routes } from './routes';

export const API_URL = 'https://api.example';

type RequestOf<Name extends RouteName> =
  Parameters<Routes[Name]> extends [infer Request extends RouteRequest<unknown, unknown>]
    ? Request
    : RouteRequest;

type RouteHandler<Name extends RouteName> = (
  request: RequestOf<Name>,
) => ReturnType<Routes[Name]> | Promise<ReturnType<Routes[Name]>>;

type UntypedHandler = (request: RouteRequest<unknown, unknown>) => unknown;

interface RecordedRequest<Body = unknown, Query = unknown> {
  route: RouteName;
  id: string;
  body: Body;
  query: Query;
  authorization: unknown;
}

/** The API's routes over in-memory data, without business rules. */
export class ApiServer {
  readonly data: ApiData;
  /** Every request that reached a route, oldest first. */
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails without a response. */
  isReachable = true;
  private readonly overrides = new Map<RouteName, UntypedHandler>();

  constructor(data: Partial<ApiData>) {
    this.data = { ...createDefaultData(), ...data };
  }

  overrideRoute<Name extends RouteName>(route: Name, handler: RouteHandler<Name>): void {
    this.overrides.set(route, handler as UntypedHandler);
  }

  /** The default status, 400, is not retried. The code `network` sends no response. */
  failRoute(
    route: RouteName,
    code: ApiErrorCode = 'internal',
    details: { status?: number; fields?: ErrorBody['fields'] } = {},
  ): void {
    this.overrides.set(route, () => Promise.reject(new ApiError(code, details)));
  }

  /** Holds the route's responses until the returned function is called. */
  deferRoute(route: RouteName): () => void {
    const handler = this.getHandler(route);
    let releaseResponses = () => {};
    const released = new Promise<void>((resolve) => (releaseResponses = resolve));
    this.overrides.set(route, (request) => released.then(() => handler(request)));
    return releaseResponses;
  }

  restoreRoute(route: RouteName): void {
    this.overrides.delete(route);
  }

  getRequests<Name extends RouteName>(route: Name) {
    return this.requests.filter((request) => request.route === route) as RecordedRequest<
      RequestOf<Name>['body'],
      RequestOf<Name>['query']
    >[];
  }

  getRequestBodies<Name extends RouteName>(route: Name): RequestOf<Name>['body'][] {
    return this.getRequests(route).map((request) => request.body);
  }

  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { name, id } = matchRoute(config.method ?? '', config.url ?? '');
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const query = { ...config.params };
    try {
      if (!this.isReachable) throw new ApiError('network');
      const authorization = config.headers.get('Authorization');
      this.requests.push({ route: name, id, body, query, authorization });
      const responseBody = await this.getHandler(name)({ data: this.data, id, body, query });
      return createResponse(config, 200, responseBody);
    } catch (error) {
      throw error instanceof ApiError ? createAxiosError(config, error) : error;
    }
  }

  private getHandler(route: RouteName): UntypedHandler {
    return this.overrides.get(route) ?? (defaultRoutes[route] as UntypedHandler);
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(body) };
}

function createAxiosError(config: InternalAxiosRequestConfig, error: ApiError): AxiosError {
  const { code, message, fields, status = 400 } = error;
  if (code === 'network') return new AxiosError(message, AxiosError.ERR_NETWORK, config);
  const response = createResponse(config, status, { code, message, fields });
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** Creates a server and hands it to the app's axios client as its adapter. */
export function startApiServer(data: Partial<ApiData> = {}): ApiServer {
  const server = new ApiServer(data);
  setApiBaseUrl(API_URL);
  httpClient.defaults.adapter = (config) => server.handleRequest(config);
  return server;
}
