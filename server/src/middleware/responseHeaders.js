/** Responses contain health data, so no proxy or HTTP cache on the phone may store them. */
export function setResponseHeaders(context, next) {
  context.header('Cache-Control', 'no-store');
  context.header('X-Content-Type-Options', 'nosniff');
  return next();
}
