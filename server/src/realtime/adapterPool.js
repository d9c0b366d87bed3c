import pg from 'pg';

/**
 * The pool that the Socket.IO adapter receives. The adapter never releases a LISTEN client whose
 * connection ended, so `connect` opens a dedicated connection that occupies no slot of `pool`.
 * `onListening` is called each time a LISTEN takes effect.
 */
export function createAdapterPool({ pool, logger, onListening }) {
  const pendingQueries = new Set();
  let listenClient = null;
  let isClosed = false;

  async function connect() {
    if (listenClient || isClosed) {
      // A disconnect during LISTEN makes the adapter reconnect twice, which would deliver every
      // event twice. It retries on rejection, so the redundant attempt is left pending.
      return new Promise(() => {});
    }
    const client = new pg.Client(pool.options);
    listenClient = client;
    client.release = () => {}; // `close` ends the connection.
    client.on('error', (error) => logger.warn({ error }, 'LISTEN connection lost'));
    client.once('drain', onListening);
    client.once('end', () => {
      listenClient = null;
    });
    try {
      await client.connect();
    } catch (error) {
      logger.warn({ error }, 'LISTEN connection failed'); // The adapter retries silently.
      throw error;
    }
    return client;
  }

  async function query(text, values) {
    const pendingQuery = pool.query(text, values);
    pendingQueries.add(pendingQuery);
    try {
      return await pendingQuery;
    } catch (error) {
      // The adapter's errorHandler never receives the failure of a large event.
      logger.warn({ error }, 'Socket.IO adapter query failed');
      throw error;
    } finally {
      pendingQueries.delete(pendingQuery);
    }
  }

  /** Waits for unsent events, because Socket.IO's `emit` returns no promise. */
  async function close() {
    isClosed = true;
    await listenClient?.end();
    // A large event takes two queries: the insert of its payload, then NOTIFY.
    while (pendingQueries.size > 0) {
      await Promise.allSettled(pendingQueries);
    }
  }

  return { connect, query, close };
}
