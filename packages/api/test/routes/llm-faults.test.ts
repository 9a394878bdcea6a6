import { describe, expect, it } from 'vitest';
import { createExampleRequest, sendRequest } from '../support/example-requests.ts';
import { ROUTES } from '../support/openapi.ts';
import { GUEST } from '../support/posts.ts';
import { useTestApp } from '../support/test-app.ts';

const LLM_ROUTES = ROUTES.filter(({ path }) => path.startsWith('/ai/') && !path.startsWith('/ai/reports'));

function callRoute(app, route) {
  return sendRequest(app, route, createExampleRequest(route), GUEST);
}

describe('a failing LLM', () => {
  const app = useTestApp();

  describe.each(LLM_ROUTES)('$path', (route) => {
    it.each([
      ['drops the connection', (response) => response.destroy()],
      ['returns 500', (response) => response.writeHead(500).end()],
      ['returns HTML', (response) => response.setHeader('Content-Type', 'text/html').end('<html></html>')],
    ])('returns ai_unavailable when the LLM %s', async (_, handleRequest) => {
      app.llm.setHandler(handleRequest);

      expect(await callRoute(app, route)).toMatchObject({ code: 'ai_unavailable' });
    });

    it('returns ai_unavailable for output outside the schema', async () => {
      app.llm.setOutput({ unknownField: 1 });

      expect(await callRoute(app, route)).toMatchObject({ code: 'ai_unavailable' });
    });

    it('holds no database connection while it waits', async () => {
      const { pool } = app.database;
      const llmRequest = new Promise((resolve) => app.llm.setHandler(resolve));
      const request = callRoute(app, route);
      const llmResponse = await llmRequest;

      expect(pool.idleCount).toBe(pool.totalCount);

      llmResponse.destroy();
      await request;
    });
  });
});

describe('an LLM that does not respond', () => {
  const app = useTestApp({}, { dependencyTimeoutMs: 100 });

  it.each(LLM_ROUTES)('$path returns ai_timeout', async (route) => {
    app.llm.setHandler(() => {});

    expect(await callRoute(app, route)).toMatchObject({ status: 504, code: 'ai_timeout' });
  });
});
