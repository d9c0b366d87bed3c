import { createSessionCheck } from '../auth/sessions.js';

/** Requires a bearer token, and sets `context.var.user` and `context.var.session`. */
export function createSessionMiddleware({ db, clock }) {
  const requireSession = createSessionCheck({ db, clock });

  return async function authenticateRequest(context, next) {
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const { user, session } = await requireSession(token);
    context.set('user', user);
    context.set('session', session);
    await next();
  };
}
