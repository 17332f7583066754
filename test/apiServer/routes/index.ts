import { authRoutes } from './auth';
import { commentRoutes } from './comments';
import { contactRoutes } from './contacts';
import { draftRoutes } from './drafts';
import { mailboxRoutes } from './mailboxes';
import { notificationRoutes } from './notifications';
import { sortingRuleRoutes } from './sortingRules';
import { suggestionRoutes } from './suggestions';
import { teamRoutes } from './teams';
import { threadRoutes } from './threads';
import { userRoutes } from './user';

export const defaultRoutes = {
  ...authRoutes,
  ...commentRoutes,
  ...contactRoutes,
  ...draftRoutes,
  ...mailboxRoutes,
  ...notificationRoutes,
  ...sortingRuleRoutes,
  ...suggestionRoutes,
  ...teamRoutes,
  ...threadRoutes,
  ...userRoutes,
};

export type Routes = typeof defaultRoutes;

/** The method and path, such as `PATCH /threads/:id`. */
export type RouteName = keyof Routes;

export function matchRoute(method: string, path: string): { name: RouteName; id: string } {
  const requestLine = `${method.toUpperCase()} ${path}`;
  for (const name of Object.keys(defaultRoutes) as RouteName[]) {
    const match = new RegExp(`^${name.replace(/:\w+/g, '([^/]+)')}$`).exec(requestLine);
    if (match) return { name, id: match[1] ?? '' };
  }
  throw new Error(`no route matches ${requestLine}`);
}
