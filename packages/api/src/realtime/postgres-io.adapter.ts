import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { createRelayPool } from './relay-pool.ts';

/** Exceeds the LLM timeout, so a chat message in flight at shutdown gets its reply. */
const SHUTDOWN_GRACE_PERIOD_MS = 30_000;

const logger = new Logger('PostgresIoAdapter');

function logError(error: Error): void {
  logger.warn(`Event relay failed: ${error.message}`);
}

/** Relays Socket.IO events between server instances with LISTEN and NOTIFY. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly pool: pg.Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app, { gracefulShutdown: true, gracePeriod: SHUTDOWN_GRACE_PERIOD_MS });
    this.pool = createRelayPool(databaseUrl, logError);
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
