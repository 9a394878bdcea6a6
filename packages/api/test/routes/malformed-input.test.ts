import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createExampleRecords,
  createExampleRequest,
  LLM_OUTPUT,
  sendRequest,
} from '../support/example-requests.ts';
import { createMember } from '../support/members.ts';
import { listExtremeValues, listInvalidValues, mutateRequest } from '../support/mutate-request.ts';
import { ROUTE_VARIANTS, ROUTES } from '../support/openapi.ts';
import { useFeedApp } from '../support/posts.ts';

const SEED = 'malformed-input';
const CORRUPTED_BODY_COUNT = 20;

const app = useFeedApp({ REQUEST_ADDRESS_MINUTE_LIMIT: '1000000' });
let moderator;
let recordIds;

beforeEach(async () => {
  app.llm.setOutput(LLM_OUTPUT);
  moderator = await createMember(app, { role: 'moderator' });
  recordIds ??= await createExampleRecords(app);
});

/** Sends each request, and returns a description of each response for which `isExpectedStatus` is false. */
async function listUnexpectedResponses(route, requests, isExpectedStatus) {
  const descriptions = [];
  for (const request of requests) {
    const { status, code, text } = await sendRequest(app, route, request, moderator);
    if (!isExpectedStatus(status) || code === 'rate_limited')
      descriptions.push(`${request.description}: ${status} ${text.slice(0, 100)}`);
    // Resets the rate limits, because a 429 response would skip the code under test.
    if (status !== 400) await app.database.query('DELETE FROM rate_limits');
  }
  return descriptions;
}

function corruptBody(request, index) {
  const randomBytes = createHash('sha256').update(`${SEED}:${index}`).digest();
  const payload = Buffer.from(JSON.stringify(request.body));
  payload[randomBytes.readUInt32BE() % payload.length] = randomBytes[4];
  return { ...request, payload, description: payload.toString() };
}

/** Gives `request` a new id, because the server treats a repeated id as a retry and writes nothing. */
function replaceExampleId(request, example) {
  if (!example.body?.id || request.body.id !== example.body.id) return request;
  return { ...request, body: { ...request.body, id: randomUUID() } };
}

const isClientError = (status) => status >= 400 && status < 500;
const isNotServerError = (status) => status < 500;

describe.each(ROUTE_VARIANTS.filter(({ parameters, bodySchema }) => parameters.length > 0 || bodySchema))(
  'fields of $method $path',
  (route) => {
    // When this fails for a new route, add the field that the message names to FIELD_EXAMPLES.
    it('accepts the example that the other tests mutate', async () => {
      const { status, text } = await sendRequest(
        app,
        route,
        createExampleRequest(route, recordIds),
        moderator,
      );

      expect(text).not.toContain('validation_failed');
      expect(status).toBeLessThan(500);
    });

    it('returns 4xx for invalid values', async () => {
      // An invalid synced record does not fail its request: the response lists it in rejectedIds.
      const requests = mutateRequest(route, createExampleRequest(route, recordIds), listInvalidValues).filter(
        ({ description }) => !/^body\.\w+\.0\.data\./.test(description),
      );

      expect(await listUnexpectedResponses(route, requests, isClientError)).toEqual([]);
    });

    it('returns no 5xx for extreme values', async () => {
      const example = createExampleRequest(route, recordIds);
      const requests = mutateRequest(route, example, listExtremeValues).map((request) =>
        replaceExampleId(request, example),
      );

      expect(await listUnexpectedResponses(route, requests, isNotServerError)).toEqual([]);
    });
  },
);

describe.each(ROUTES.filter(({ contentType }) => contentType))('body of $method $path', (route) => {
  it('returns 4xx when it is unreadable', async () => {
    const requests = [
      { description: 'absent', body: undefined },
      { description: 'empty', payload: '' },
      { description: 'truncated', payload: '{"id":' },
      { description: 'not UTF-8', payload: Buffer.from([0xff, 0xfe, 0]) },
      { description: 'deeply nested', payload: `{"key":${'['.repeat(50_000)}${']'.repeat(50_000)}}` },
      { description: '__proto__ key', payload: '{"__proto__":{"role":"moderator"}}' },
      { description: 'plain text', payload: 'text', contentType: 'text/plain' },
      { description: 'XML', payload: '<id/>', contentType: 'application/xml' },
      {
        description: 'truncated form',
        payload: '--a\r\nContent-',
        contentType: 'multipart/form-data; boundary=a',
      },
    ].map((overrides) => ({ ...createExampleRequest(route, recordIds), ...overrides }));

    expect(await listUnexpectedResponses(route, requests, isClientError)).toEqual([]);
  });

  it('returns payload_too_large for 6 MB', async () => {
    const content = 'x'.repeat(6_000_000);
    const request = route.bodySchema
      ? { body: { content } }
      : {
          contentType: 'multipart/form-data; boundary=a',
          payload: `--a\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n${content}\r\n--a--`,
        };

    const response = await sendRequest(
      app,
      route,
      { ...createExampleRequest(route, recordIds), ...request },
      moderator,
    );

    expect(response).toMatchObject({ status: 413, code: 'payload_too_large' });
  });
});

it.each(ROUTE_VARIANTS.filter(({ bodySchema }) => bodySchema))(
  '$method $path returns no 5xx for a corrupted byte',
  async (route) => {
    const requests = Array.from({ length: CORRUPTED_BODY_COUNT }, (_, index) =>
      corruptBody(createExampleRequest(route, recordIds), index),
    );

    expect(await listUnexpectedResponses(route, requests, isNotServerError)).toEqual([]);
  },
);
