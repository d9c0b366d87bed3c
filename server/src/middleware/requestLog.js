import { routePath } from 'hono/route';

/** Logs the route pattern, never the URL: URLs contain sign-in codes and search text. */
export function createRequestLog(logger) {
  return async function logRequest(context, next) {
    const startTimeMs = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTimeMs),
      },
      'request completed',
    );
  };
}
