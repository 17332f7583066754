import type * as Api from '@/services/api/endpoints/api.schemas';

import type { RouteRequest } from '../route';

export const SESSION_TOKEN = 'session-token';

export const authRoutes = {
  'GET /healthz': (): void => {},
  'POST /auth/request': (_request: RouteRequest<Api.SignInCodeRequest>): void => {},
  'POST /auth/verify': ({ data }: RouteRequest<Api.SignInVerification>): Api.Session => ({
    token: SESSION_TOKEN,
    user: data.user,
  }),
  'POST /auth/sign-out': (): void => {},
};
