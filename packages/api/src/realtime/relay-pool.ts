import type pg from 'pg';
import { createPool, type ErrorHandler } from '../database/create-pool.ts';
import { SERVER_TIMEOUTS } from '../database/pool-options.ts';

const POOL_OPTIONS = { ...SERVER_TIMEOUTS, max: 1 };

/** Returns the live set of clients that are checked out of `pool`. */
function trackAcquiredClients(pool: pg.Pool): Set<pg.PoolClient> {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_, client) => acquiredClients.delete(client));
  return acquiredClients;
}

/**
 * The pool for Socket.IO's PostgreSQL adapter, which calls `connect` to listen and `query` to publish. Each of the
 * two has its own pool of one connection. One publishing connection keeps events in order. One listening connection
 * prevents a duplicate listener when the adapter reconnects twice, which it does if the connection drops during
 * LISTEN.
 */
export function createRelayPool(databaseUrl: string, handleError: ErrorHandler): pg.Pool {
  const listeningPool = createPool(databaseUrl, POOL_OPTIONS, handleError);
  const publishingPool = createPool(databaseUrl, POOL_OPTIONS, handleError);
  const listeningClients = trackAcquiredClients(listeningPool);

  function discardClient(client: pg.PoolClient): void {
    if (listeningClients.has(client)) client.release(true);
  }

  // The adapter replaces a dropped client without releasing it, which would exhaust the pool.
  listeningPool.on('connect', (client) => client.on('end', () => discardClient(client)));

  /**
   * Never settles after `end` was called. The closed adapter would never release a resolved client, and would
   * reconnect after a rejection.
   */
  function connect(): Promise<pg.PoolClient> {
    return new Promise((resolve, reject) => {
      listeningPool.connect().then(
        (client) => (listeningPool.ending ? discardClient(client) : resolve(client)),
        (error) => listeningPool.ending || reject(error),
      );
    });
  }

  async function end(): Promise<void> {
    const endedPools = Promise.all([listeningPool.end(), publishingPool.end()]);
    // On closing, the adapter releases its client only if LISTEN has completed.
    listeningClients.forEach(discardClient);
    await endedPools;
  }

  return { connect, query: publishingPool.query.bind(publishingPool), end } as pg.Pool;
}
