import { createApiError } from './fake-api';
import { createFakeSyncServer } from './fake-sync-server';
import { advanceTime, pressButton, typeText } from './interactions';
import { FORMAT_VERSIONS } from './storage-entries';
import { AUTH_TOKEN, buildUser } from './users';

export const SIGN_IN_CODE = '123456';

/** Returns the handlers of one account's routes, and its synced sessions and estimates. */
export function createAccountApi({ user = buildUser(), isNewUser = false } = {}) {
  const sessions = createFakeSyncServer([], FORMAT_VERSIONS['play-sessions']);
  const estimates = createFakeSyncServer([], FORMAT_VERSIONS.estimates);
  const hallAnalyses = createFakeSyncServer([], FORMAT_VERSIONS['hall-analyses']);
  const medalAdjustments = createFakeSyncServer();
  const hallFavorites = createFakeSyncServer();
  const hallNotes = createFakeSyncServer();
  const api = {
    'POST /auth/request-code': jest.fn(),
    'POST /auth/verify': jest.fn(({ body }) => {
      if (body.code !== SIGN_IN_CODE) throw createApiError(400, 'code_invalid');
      return { token: AUTH_TOKEN, user, isNewUser };
    }),
    'POST /auth/sign-out': jest.fn(),
    'GET /me': jest.fn(() => user),
    'PATCH /me': ({ body }) => (user = { ...user, ...body }),
    'DELETE /me': jest.fn(),
    'POST /sessions/import': jest.fn(({ body }) => ({
      sessions: sessions.uploadChanges(body.sessions),
      estimates: estimates.uploadChanges(body.estimates),
    })),
    'POST /sessions/sync': jest.fn(({ body }) => sessions.syncRecords(body)),
    'POST /stored-medal-adjustments/sync': ({ body }) => medalAdjustments.syncRecords(body),
    'POST /estimates/sync': ({ body }) => estimates.syncRecords(body),
    'POST /hall-favorites/sync': ({ body }) => hallFavorites.syncRecords(body),
    'POST /hall-notes/sync': ({ body }) => hallNotes.syncRecords(body),
    'POST /hall-analyses/sync': ({ body }) => hallAnalyses.syncRecords(body),
  };
  return { api, sessions, estimates, hallAnalyses, medalAdjustments, user };
}

export async function submitEmail(email = 'member@example.com') {
  await typeText('Email address', email);
  await pressButton('Send code');
}

export async function submitCode(code = SIGN_IN_CODE) {
  await typeText('6-digit code', code);
  await advanceTime();
}

/** Starts on the More menu. */
export async function signIn() {
  await pressButton('Sign in');
  await submitEmail();
  await submitCode();
}
