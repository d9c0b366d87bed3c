import { EventEmitter } from 'node:events';

import { findSessionUser } from './inMemoryServer/accounts';

function copyPayload(payload) {
  return JSON.parse(JSON.stringify(payload));
}

/**
 * A double of the Socket.IO client, connected to the in-memory `server`. Like the real client, it
 * reconnects by itself after a transport failure, but not after the server closed or refused it.
 *
 * @param {object} options
 * @param {object} options.server From `createInMemoryServer`.
 * @param {string} options.token
 * @param {object} options.reachability An observable boolean: whether the transport works.
 */
export function createSocketEmitter({ server, token, reachability }) {
  const emitter = new EventEmitter().setMaxListeners(Infinity);
  const connection = {
    token,
    sendEvent: (eventName, payload) => emitter.emit(eventName, copyPayload(payload)),
    close() {
      socket.active = false;
      closeConnection('io server disconnect');
    },
  };

  function openConnection() {
    if (!socket.active || socket.connected || !reachability.getValue()) {
      return;
    }
    if (!findSessionUser(server.db, token)) {
      socket.active = false;
      emitter.emit('connect_error', new Error('unauthenticated'));
      return;
    }
    socket.connected = true;
    server.socketConnections.add(connection);
    emitter.emit('connect');
  }

  function closeConnection(reason) {
    if (server.socketConnections.delete(connection)) {
      socket.connected = false;
      emitter.emit('disconnect', reason);
    }
  }

  const socket = {
    active: false,
    connected: false,
    on: (eventName, listener) => emitter.on(eventName, listener),
    off: (eventName, listener) => emitter.off(eventName, listener),
    removeAllListeners: () => emitter.removeAllListeners(),
    timeout: () => socket,

    connect() {
      socket.active = true;
      Promise.resolve().then(openConnection);
    },

    disconnect() {
      socket.active = false;
      closeConnection('io client disconnect');
    },

    async emitWithAck(eventName, payload) {
      if (!socket.connected) {
        throw new Error('operation has timed out');
      }
      const body = copyPayload(payload);
      return copyPayload(await server.handleSocketEvent({ token, eventName, body }));
    },
  };

  reachability.subscribe(() =>
    reachability.getValue() ? openConnection() : closeConnection('transport close'),
  );
  return socket;
}
