import type pg from 'pg';
import { createPool, type ErrorHandler } from '../database/create-pool.ts';
import { SERVER_TIMEOUTS } from '../database/pool-options.ts';

const POOL_OPTIONS = { ...SERVER_TIMEOUTS, max: 1 };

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
  const listeningPool = createPool(databaseUrl, POOL_OPTIONS, handleError);
  const publishingPool = createPool(databaseUrl, POOL_OPTIONS, handleError);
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
