import type pg from 'pg';

/** Keep-alive probes detect a connection whose peer has disappeared without closing it. */
export const CONNECTION_OPTIONS: pg.PoolConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};

/** Timeouts of the server's pools, in milliseconds. Operator commands omit them, since an import can take longer. */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 10_000,
  // Enforced by the client, for when PostgreSQL does not respond at all.
  query_timeout: 12_000,
  // Releases the row locks of an instance that lost its network during a transaction.
  idle_in_transaction_session_timeout: 30_000,
};
