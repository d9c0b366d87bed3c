import { hasProfileAccess } from './access';
import { findSessionUser } from './accounts';
import { createDatabase } from './database';
import { toErrorResponse } from './errors';
import { createRouter } from './router';
import { socketHandlers } from './routes';

/**
 * A double of the API server for the Jest tests. Clients reach it through `createHttpAdapter` and
 * `createSocketEmitter`. See `createRouter` for `requests` and `overrideRoute`.
 */
export function createInMemoryServer() {
  const db = createDatabase();
  const socketConnections = new Set();

  /** Sends an event to the connected sockets of the users with access to `profileId`. */
  function publishEvent(profileId, eventName, payload) {
    const profile = db.profiles.find(({ id }) => id === profileId);
    for (const connection of socketConnections) {
      const user = findSessionUser(db, connection.token);
      if (user && hasProfileAccess(user, profile)) {
        connection.sendEvent(eventName, payload);
      }
    }
  }

  async function handleSocketEvent({ token, eventName, body }) {
    const user = findSessionUser(db, token);
    try {
      return await socketHandlers[eventName]({ db, user, body, publishEvent });
    } catch (error) {
      const response = toErrorResponse(error);
      return { error: { status: response.status, ...response.body.error } };
    }
  }

  return {
    db,
    socketConnections,
    publishEvent,
    handleSocketEvent,
    ...createRouter({ db, publishEvent }),
  };
}
