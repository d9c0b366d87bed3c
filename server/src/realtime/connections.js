import { createSessionCheck, filterLiveSessionIds } from '../auth/sessions.js';
import { reportError } from '../common/apiError.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

/**
 * Authenticates sockets with `auth: { token }` and dispatches their events. `eventHandlers` maps
 * an event name to `async ({ user, payload }) => response`. The acknowledgement is that response,
 * or `{ error: { status, code, message } }`.
 */
export function acceptConnections({ io, db, clock, logger, eventHandlers }) {
  const requireSession = createSessionCheck({ db, clock });

  async function authenticateSocket(socket, next) {
    try {
      const { user, session } = await requireSession(socket.handshake.auth.token);
      socket.data = { userId: user.id, sessionId: session.id };
      next();
    } catch (error) {
      const { status, code } = reportError(logger, error);
      if (status === 401) {
        next(new Error(code));
      } else {
        // A client does not retry a refused handshake, but does retry a closed transport.
        socket.conn.close();
      }
    }
  }

  async function runEventHandler(socket, handleEvent, payload) {
    try {
      const { user } = await requireSession(socket.handshake.auth.token);
      return await handleEvent({ user, payload });
    } catch (error) {
      const { status, code, message } = reportError(logger, error);
      return { error: { status, code, message } };
    }
  }

  io.use(authenticateSocket);
  io.on('connection', (socket) => {
    socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);

    for (const [eventName, handleEvent] of Object.entries(eventHandlers)) {
      socket.on(eventName, async (...eventArguments) => {
        const response = await runEventHandler(socket, handleEvent, eventArguments[0]);
        const sendAcknowledgement = eventArguments.at(-1);
        if (typeof sendAcknowledgement === 'function') {
          sendAcknowledgement(response);
        }
      });
    }
  });
}

/** Disconnects this instance's sockets whose session has expired or no longer exists. */
export async function closeEndedSessionSockets({ io, db, clock }) {
  const sockets = [...io.of('/').sockets.values()];
  if (sockets.length === 0) {
    return;
  }
  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const liveSessionIds = new Set(await filterLiveSessionIds(db, sessionIds, clock.now()));
  for (const socket of sockets) {
    if (!liveSessionIds.has(socket.data.sessionId)) {
      socket.disconnect(true);
    }
  }
}
