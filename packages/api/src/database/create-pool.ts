import pg from 'pg';
import { CONNECTION_OPTIONS } from './pool-options.ts';

export type ErrorHandler = (error: Error) => void;

export function createPool(databaseUrl: string, options: pg.PoolConfig, handleError: ErrorHandler): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, ...options, connectionString: databaseUrl });
  // A dropped connection emits 'error' on the pool when idle and on the client when checked out.
  // Either event ends the process unless it has a listener.
  pool.on('error', handleError);
  pool.on('connect', (client) => client.on('error', handleError));
  return pool;
}
