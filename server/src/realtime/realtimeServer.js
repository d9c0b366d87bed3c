import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { MAX_JSON_BODY_BYTES } from '../common/limits.js';
import { createAdapterPool } from './adapterPool.js';
import { createPublisher } from './publisher.js';

// NOTIFY rejects a payload of 8,000 bytes, which the adapter's default threshold lets through.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;

/** Resolves once this instance receives other instances' events. Attach `io` before `close`. */
export async function createRealtimeServer({ db, clock, logger, corsOrigin }) {
  const adapterEvents = new EventEmitter();
  const adapterPool = createAdapterPool({
    pool: db.$client,
    logger,
    onListening: () => adapterEvents.emit('listening'),
  });
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
    cors: corsOrigin && { origin: corsOrigin },
    adapter: createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: (error) => logger.error({ error }, 'Socket.IO adapter failed'),
    }),
  });

  // Events sent while LISTEN was down are lost. Closing the transport, unlike `disconnect`, makes
  // each client reconnect, authenticate again and refetch.
  adapterEvents.on('listening', () => {
    for (const socket of io.of('/').sockets.values()) {
      socket.conn.close();
    }
  });
  await once(adapterEvents, 'listening');

  async function close() {
    await io.close();
    await adapterPool.close();
  }

  return { io, publisher: createPublisher({ io, db, clock, logger }), close };
}

/**
 * Lets a process that serves no sockets, such as the command line, publish to the running servers.
 * Resolves to the result of `publishEvents(publisher)` once every event has reached PostgreSQL.
 */
export async function withRealtimePublisher({ db, clock, logger }, publishEvents) {
  const realtimeServer = await createRealtimeServer({ db, clock, logger });
  realtimeServer.io.attach(createServer()); // Never listens, but `io.close` requires it.
  try {
    return await publishEvents(realtimeServer.publisher);
  } finally {
    await realtimeServer.close();
  }
}
