import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Logger } from '@nestjs/common';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtp-mailer.ts';
import { parseConfig, serverConfigSchema } from '../../src/config/config.ts';
import { createApp } from '../../src/create-app.ts';
import { Database } from '../../src/database/database.ts';
import { ChatCompletionsClient } from '../../src/llm/chat-completions-client.ts';
import { startLlmServer } from './llm-server.ts';
import { startSmtpServer } from './smtp-server.ts';
import { createTestDatabase } from './test-database.ts';

export const INITIAL_TIME = '2027-01-08T12:00:00+09:00';

function createFixedClock() {
  let time = new Date(INITIAL_TIME);
  return {
    getCurrentDate: () => time,
    setTime: (value) => (time = new Date(value)),
    advanceTime: (durationMs) => (time = new Date(time.getTime() + durationMs)),
  };
}

/**
 * Starts the real application on loopback for the enclosing file or describe block, with its own database.
 * The clock, the LLM mock, the SMTP server and the rate limits are reset before each test; other rows are kept.
 * `dependencyTimeoutMs` replaces the timeouts of the LLM client and the mailer.
 */
export function useTestApp(
  environment = {},
  { dependencyTimeoutMs, createDatabase = createTestDatabase } = {},
) {
  const app = { clock: createFixedClock() };
  let testDatabase;

  beforeAll(async () => {
    Logger.overrideLogger(['error']);
    testDatabase = await createDatabase();
    app.llm = await startLlmServer();
    app.smtp = await startSmtpServer();
    app.config = parseConfig(serverConfigSchema, {
      DATABASE_URL: testDatabase.url,
      MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'rokuscope-media-')),
      ...environment,
    });
    app.dependencies = {
      config: app.config,
      clock: app.clock,
      llmClient: new ChatCompletionsClient(app.llm.config, dependencyTimeoutMs),
      mailer: new SmtpMailer(app.smtp.config, dependencyTimeoutMs),
    };
    app.nest = await createApp(app.dependencies);
    await app.nest.listen(0, '127.0.0.1');
    app.url = await app.nest.getUrl();
    app.http = supertest(app.url);
    app.database = app.nest.get(Database);
  });

  beforeEach(async () => {
    app.clock.setTime(INITIAL_TIME);
    app.llm.reset();
    app.smtp.reset();
    await app.database.query('DELETE FROM rate_limits');
  });

  afterAll(async () => {
    app.llm.close();
    app.smtp.close();
    await app.nest?.close();
    await testDatabase.drop();
    await rm(app.config.MEDIA_DIRECTORY, { recursive: true });
  });

  return app;
}
