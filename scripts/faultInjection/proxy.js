import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const HTTP_WRITE_PATTERN = /^(POST|PUT|DELETE) \/(?!auth\/)/;
// WebSocket frames are masked. Only a `message:send` frame is this long; a handshake is shorter.
const MIN_MESSAGE_FRAME_BYTES = 150;

/** Returns 'http' or 'socket' when `chunk` starts an outbox write, and otherwise null. */
function findWriteTransport(chunk, isWebSocket) {
  if (isWebSocket) {
    return chunk.length >= MIN_MESSAGE_FRAME_BYTES ? 'socket' : null;
  }
  return HTTP_WRITE_PATTERN.test(chunk.toString()) ? 'http' : null;
}

function forwardConnection(appSocket, { getServerPort, onWrite }) {
  const port = getServerPort();
  if (!port) {
    appSocket.destroy();
    return;
  }
  const serverSocket = connect({ port, host: '127.0.0.1', noDelay: true });
  let isWebSocket = false;
  let isResponseDropped = false;

  function closeConnection() {
    appSocket.destroy();
    serverSocket.destroy();
  }

  function dropResponse() {
    isResponseDropped = true;
  }

  appSocket.on('data', (chunk) => {
    const transport = findWriteTransport(chunk, isWebSocket);
    isWebSocket ||= chunk.includes('Upgrade: websocket');
    if (transport) {
      onWrite({ transport, dropRequest: closeConnection, dropResponse });
    }
    if (!serverSocket.destroyed) {
      serverSocket.write(chunk);
    }
  });
  serverSocket.on('data', (chunk) =>
    isResponseDropped ? closeConnection() : appSocket.write(chunk),
  );
  for (const socket of [appSocket, serverSocket]) {
    socket.on('error', closeConnection).on('close', closeConnection);
  }
}

/**
 * Starts a TCP proxy to the server on loopback. Before it forwards a write, it calls
 * `onWrite({ transport, dropRequest, dropResponse })`; either function closes that connection.
 */
export async function startProxy(options) {
  const listener = createServer({ noDelay: true }, (socket) => forwardConnection(socket, options));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${listener.address().port}`, close: () => listener.close() };
}
