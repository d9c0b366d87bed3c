import { findSessionUser } from './accounts';
import { ApiError, toErrorResponse } from './errors';
import { PUBLIC_ROUTES, routes } from './routes';

function matchRoute(routeNames, { method, path }) {
  // A literal route such as /plans/draft takes precedence over /plans/{id}.
  const requestLine = `${method} ${path}`;
  if (routeNames.includes(requestLine)) {
    return { route: requestLine, params: {} };
  }
  for (const route of routeNames) {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  return { route: requestLine, params: {} };
}

export function createRouter({ db, publishEvent }) {
  const overridesByRoute = new Map();
  const requests = [];

  async function runRoute(route, request) {
    if (!routes[route]) {
      throw new ApiError(404, 'not_found');
    }
    if (!request.user && !PUBLIC_ROUTES.includes(route)) {
      throw new ApiError(401, 'unauthenticated');
    }
    // The copy keeps later database changes out of this response.
    return JSON.parse(JSON.stringify(await routes[route](request)));
  }

  async function runOverrideOrRoute(route, request) {
    const runDefaultHandler = () => runRoute(route, request);
    const override = overridesByRoute.get(route);
    return override ? override(request, runDefaultHandler) : runDefaultHandler();
  }

  return {
    /** Every request that arrived, as `{ route, params, query, body, response }`. */
    requests,

    async handleRequest({ method, path, token, query, body }) {
      const routeNames = [...Object.keys(routes), ...overridesByRoute.keys()];
      const { route, params } = matchRoute(routeNames, { method, path });
      const logEntry = { route, params, query, body };
      requests.push(logEntry);

      const user = findSessionUser(db, token);
      const request = { db, user, token, params, query, body, publishEvent };
      logEntry.response = await runOverrideOrRoute(route, request).catch(toErrorResponse);
      return logEntry.response;
    },

    /** Answers `route` with `handler(request, runDefaultHandler)`. Returns the undo function. */
    overrideRoute(route, handler) {
      overridesByRoute.set(route, handler);
      return () => overridesByRoute.delete(route);
    },
  };
}
