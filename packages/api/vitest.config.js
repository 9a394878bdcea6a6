import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };
const PRODUCTION_TESTS = ['test/production/*.test.ts'];

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    // A server instance opens up to 12 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'source',
          include: ['{src,test,dev}/**/*.test.ts'],
          exclude: PRODUCTION_TESTS,
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'production',
          include: PRODUCTION_TESTS,
          globalSetup: 'test/support/build-server.ts',
        },
      },
    ],
  },
});
