import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';

/** One connection listens and one publishes, which keeps events in order. */
const POOL_SIZE = 2;

const logger = new Logger('PostgresIoAdapter');

function logError(error: Error): void {
  logger.warn(`Event relay failed: ${error.message}`);
}

/** The adapter replaces a dropped listening client without releasing it, which would exhaust the pool. */
function createRelayPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: POOL_SIZE });
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('error', logError);
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', logError);
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/** Relays Socket.IO events between server instances with LISTEN and NOTIFY. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly pool: pg.Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app);
    this.pool = createRelayPool(databaseUrl);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    return super.createIOServer(port, {
      ...options,
      // HTTP long polling would need sticky sessions behind a load balancer.
      transports: ['websocket'],
      serveClient: false,
      adapter: createAdapter(this.pool, { errorHandler: logError }),
    });
  }

  override dispose(): Promise<void> {
    return this.pool.end();
  }
}
