import type * as Api from '@/services/api/endpoints/api.schemas';

import { excludeById, type RouteRequest } from '../route';

export const notificationRoutes = {
  'GET /notifications': ({ data }: RouteRequest): Api.NotificationList => ({
    items: data.notifications,
  }),
  'POST /notifications/:id/acknowledge': ({ data, id }: RouteRequest): void => {
    data.notifications = excludeById(data.notifications, id);
  },
  'PUT /me/push-registration': (_request: RouteRequest<Api.PushRegistration>): void => {},
  'DELETE /me/push-registration': (): void => {},
};
