import { beforeEach, expect, it } from 'vitest';
import {
  AUTHOR_POSITION,
  createExampleRecords,
  createExampleRequest,
  LLM_OUTPUT,
  sendRequest,
} from '../support/example-requests.ts';
import { createMember } from '../support/members.ts';
import { ROUTES } from '../support/openapi.ts';
import { GUEST, useFeedApp } from '../support/posts.ts';

const TOKEN_REVOKING_OPERATIONS = ['revokeAuthToken', 'deleteAccount'];

const app = useFeedApp();

beforeEach(() => app.llm.setOutput(LLM_OUTPUT));

/** Repeats the reads after the writes, so that they include what the writes created. Optional filters are omitted. */
async function collectResponses(recordIds, caller) {
  const reads = ROUTES.filter(({ method }) => method === 'get');
  const writes = ROUTES.filter(
    ({ method, operationId }) => method !== 'get' && !TOKEN_REVOKING_OPERATIONS.includes(operationId),
  );
  const deletions = writes.filter(({ method }) => method === 'delete');
  const creations = writes.filter(({ method }) => method !== 'delete');

  const responses = [];
  for (const route of [...reads, ...creations, ...reads, ...deletions]) {
    const parameters = route.parameters.filter(({ required }) => required);
    const { text } = await sendRequest(
      app,
      route,
      createExampleRequest({ ...route, parameters }, recordIds),
      caller,
    );
    responses.push(`${route.operationId}: ${text}`);
  }
  return responses;
}

it.each(['guest', 'member', 'moderator'])(
  "shows a %s no other user's email address or position",
  async (role) => {
    const caller = role === 'guest' ? GUEST : await createMember(app, { role });
    const personalValues = [app.author.email, AUTHOR_POSITION.lat, AUTHOR_POSITION.lng];

    const responses = await collectResponses(await createExampleRecords(app), caller);

    expect(responses).toContainEqual(expect.stringContaining(`"authorId":"${app.author.id}"`));
    expect(responses.filter((text) => personalValues.some((value) => text.includes(value)))).toEqual([]);
  },
);
