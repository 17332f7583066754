import type * as Api from '@/services/api/endpoints/api.schemas';

import { appendItem, type RouteRequest } from '../route';

export const commentRoutes = {
  'GET /threads/:id/comments': ({ data, id }: RouteRequest): Api.CommentList => ({
    items: data.comments.filter((comment) => comment.threadId === id),
  }),
  'POST /threads/:id/comments': ({
    data,
    id,
    body,
  }: RouteRequest<Api.CommentInput>): Api.Comment => {
    const { id: userId, displayName, email } = data.user;
    return appendItem(data.comments, {
      id: body.id ?? `comment-${data.comments.length}`,
      threadId: id,
      authorUserId: userId,
      author: { userId, displayName, email },
      text: body.text,
      createdAt: new Date().toISOString(),
    });
  },
  'GET /threads/:id/activities': ({ data }: RouteRequest): Api.ActivityList => ({
    items: data.activities,
  }),
  'POST /threads/:id/typing': (): void => {},
};
