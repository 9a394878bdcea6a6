import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { systemClock } from '../../src/adapters/clock.ts';
import { useTestApp } from './test-app.ts';
import { waitUntil } from './wait-until.ts';

function spawnServer(environment) {
  const child = spawn(process.execPath, ['dist/main.js'], { env: environment });
  const closed = once(child, 'close');
  const server = {
    output: '',
    /** Resolves with the exit code, or with the signal that ended the process, once `output` is complete. */
    async stop(signal) {
      child.kill(signal);
      await closed;
      return child.exitCode ?? child.signalCode;
    },
    async waitUntilListening() {
      server.url = await waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`The server exited on start-up:\n${server.output}`);
        return server.output.match(/Listening on (\S+)\n/)?.[1];
      });
      server.http = supertest(server.url);
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (server.output += text));
  return server;
}

/**
 * A test application for creating rows. Its `startServer` runs the production build as a child process
 * with the same database, media directory, SMTP server and LLM mock.
 */
export function useProductionApp() {
  const app = useTestApp();
  const servers = [];

  // A child process checks token expiry against the system clock.
  beforeEach(() => void app.clock.setTime(systemClock.getCurrentDate()));
  afterAll(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));

  return Object.assign(app, {
    async startServer(environment) {
      const server = spawnServer({
        ...app.config,
        ...app.llm.config,
        ...app.smtp.config,
        PORT: 0,
        NO_COLOR: 1,
        ...environment,
      });
      servers.push(server);
      await server.waitUntilListening();
      return Object.assign(server, { smtp: app.smtp });
    },
  });
}
