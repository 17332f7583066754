import type * as Api from '@/services/api/endpoints/api.schemas';

import type { RouteRequest } from '../route';

export const LEARNED_TONE_PROFILE = 'Warm and brief.';

export const userRoutes = {
  'GET /me': ({ data }: RouteRequest): Api.User => data.user,
  'PATCH /me': ({ data, body }: RouteRequest<Api.UserUpdate>): Api.User =>
    Object.assign(data.user, body),
  'DELETE /me': ({ data }: RouteRequest): Api.User => data.user,
  'PUT /me/tone': ({ data }: RouteRequest<Api.ToneRequest>): Api.User =>
    Object.assign(data.user, { toneProfile: LEARNED_TONE_PROFILE }),
  'GET /me/tone-samples': ({ data }: RouteRequest): Api.ToneSampleList => ({
    items: data.toneSamples,
  }),
};
