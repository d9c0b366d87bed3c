import { matchedRoutes } from 'hono/route';
import { ApiError } from '../common/apiError.js';

/** Answers 404 before the session check, so a wrong URL is not reported as an ended session. */
export function requireKnownRoute(context, next) {
  const hasHandler = matchedRoutes(context).some((route) => route.method !== 'ALL');
  if (!hasHandler) {
    throw new ApiError(404, 'not_found', 'no route matches the method and path');
  }
  return next();
}
