import { io } from 'socket.io-client';

/** Returns a Socket.IO client that stays disconnected until `connect()`. */
export function createSocket({ apiUrl, token }) {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  return io(origin, {
    path: pathname,
    auth: { token },
    // HTTP long-polling would need sticky sessions across server instances.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}
