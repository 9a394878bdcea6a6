import { expect, it } from 'vitest';
import { createExampleRequest, sendRequest } from '../support/example-requests.ts';
import { createMember } from '../support/members.ts';
import { ROUTES } from '../support/openapi.ts';
import { GUEST } from '../support/posts.ts';
import { useTestApp } from '../support/test-app.ts';

const DENIAL_STATUSES = [401, 403];

const USERS_BY_CALLER = {
  guest: undefined,
  member: {},
  bannedMember: { banned: true },
  moderator: { role: 'moderator' },
  bannedModerator: { role: 'moderator', banned: true },
};

/** Sync routes are not listed: a banned user may call them only without changes, and the example request has one. */
const BANNED_USER_WRITES = [
  'revokeAuthToken',
  'deleteAccount',
  'deletePost',
  'deleteReply',
  'markNotificationsRead',
];

const app = useTestApp();

/** Returns the error code for each caller that gets 401 or 403 from `route`. */
async function getErrorCodesByCaller(route) {
  const errorCodes = {};
  for (const [name, user] of Object.entries(USERS_BY_CALLER)) {
    const caller = user ? await createMember(app, user) : GUEST;
    const { status, code } = await sendRequest(app, route, createExampleRequest(route), caller);
    if (DENIAL_STATUSES.includes(status)) errorCodes[name] = code;
  }
  return errorCodes;
}

function getExpectedErrorCodes({ level, method, operationId }) {
  if (level === 'guest') return {};
  if (level === 'moderator')
    return {
      guest: 'unauthorized',
      member: 'forbidden',
      bannedMember: 'forbidden',
      bannedModerator: 'forbidden',
    };
  if (method === 'get' || BANNED_USER_WRITES.includes(operationId)) return { guest: 'unauthorized' };
  return { guest: 'unauthorized', bannedMember: 'banned', bannedModerator: 'banned' };
}

it.each(ROUTES)('$method $path admits exactly the callers of level $level', async (route) => {
  expect(await getErrorCodesByCaller(route)).toEqual(getExpectedErrorCodes(route));
});

it('requires a moderator on every /moderation route', () => {
  expect(
    ROUTES.filter(({ path, level }) => path.startsWith('/moderation/') && level !== 'moderator'),
  ).toEqual([]);
});

it('lets a guest write only to the AI, sign-in and usage event routes', () => {
  const guestWrites = ROUTES.filter(({ method, level }) => method !== 'get' && level === 'guest');

  expect(new Set(guestWrites.map(({ path }) => path.split('/')[1]))).toEqual(
    new Set(['ai', 'auth', 'events']),
  );
});
