import pg from 'pg';
import { CONNECTION_OPTIONS, SERVER_TIMEOUTS } from '../database/pool-options.ts';

type ErrorHandler = (error: Error) => void;

function createSingleConnectionPool(databaseUrl: string, handleError: ErrorHandler): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    ...SERVER_TIMEOUTS,
    connectionString: databaseUrl,
    max: 1,
  });
  pool.on('error', handleError);
  pool.on('connect', (client) => client.on('error', handleError));
  return pool;
}

/** The adapter replaces a dropped listening client without releasing it, which would exhaust the pool. */
function releaseDroppedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

/**
 * The pool for Socket.IO's PostgreSQL adapter, which calls `connect` to listen and `query` to publish.
 * Each has exactly one connection. That keeps events in order, and prevents a second listener when the adapter
 * reconnects twice, as it does when the connection drops during LISTEN.
 */
export function createRelayPool(databaseUrl: string, handleError: ErrorHandler): pg.Pool {
  const listeningPool = createSingleConnectionPool(databaseUrl, handleError);
  const publishingPool = createSingleConnectionPool(databaseUrl, handleError);
  releaseDroppedClients(listeningPool);

  return {
    connect: listeningPool.connect.bind(listeningPool),
    query: publishingPool.query.bind(publishingPool),
    end(): Promise<void> {
      // Not awaited: the adapter never releases a client that was still connecting when it closed.
      void listeningPool.end();
      return publishingPool.end();
    },
  } as pg.Pool;
}
