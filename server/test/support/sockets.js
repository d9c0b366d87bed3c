import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects with `client.token` until the test ends. Rejects when the handshake is refused. */
export function connectSocket(server, client) {
  const socket = io(server.url, {
    auth: { token: client.token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Resolves to the next payload of `eventName`. Call it before the action that causes the event. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Returns an array to which every later payload of `eventName` is appended. */
export function recordEvents(socket, eventName) {
  const payloads = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** A socket's packets arrive in order, so every earlier event precedes this acknowledgement. */
export function waitForPendingEvents(socket) {
  return socket.emitWithAck('message:send', {});
}
