import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { POLL_INTERVAL_MS, UPLOAD_DELAY_MS } from '@/stores/account/sync-scheduler';
import { playSessionCollection, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { createAccountApi, signIn } from '../../account-api';
import { createApiError, installFakeApi } from '../../fake-api';
import { advanceTime, pressButton, setOnline, typeText } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { AUTH_TOKEN, buildUser } from '../../users';

const USER_ID = buildUser().id;
const session = buildPlaySession({ ownerId: USER_ID, games: 3000, big: 12 });
const image = { id: 'image', fileName: 'saved.png', title: 'Result', createdAt: session.startedAt };

const setBigCount = (big) => act(() => updatePlaySession(session.id, { big }));
const readStorage = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function renderMember(handlers) {
  const context = createAccountApi();
  const records = { [`${USER_ID}/play-sessions`]: [session], [`${USER_ID}/saved-images`]: [image] };
  const { adapters } = await renderApp({
    path: 'more',
    user: context.user,
    api: { ...context.api, ...handlers },
    records,
  });
  await advanceTime();
  return { ...context, adapters };
}

async function confirmAccountAction(rowLabel, confirmLabel = rowLabel) {
  await pressButton(/Mika/);
  await pressButton(rowLabel);
  await pressButton(confirmLabel);
  await advanceTime(2000);
}

describe('sync', () => {
  it("imports a guest's session on sign-in", async () => {
    const { api } = createAccountApi();
    await renderApp({
      path: 'more',
      api,
      records: { 'guest/play-sessions': [{ ...session, ownerId: null }] },
    });
    await signIn();
    expect(api['POST /sessions/import'].mock.lastCall[0].body.sessions).toMatchObject([{ data: session }]);
    expect(playSessionCollection.listLoaded()).toEqual([session]);
  });

  it('uploads several edits in one request', async () => {
    const { api } = await renderMember();
    api['POST /sessions/sync'].mockClear();
    for (const big of [13, 14, 15]) setBigCount(big);
    await advanceTime(UPLOAD_DELAY_MS);
    expect(api['POST /sessions/sync'].mock.calls).toMatchObject([
      [{ body: { changes: [{ data: { big: 15 } }] } }],
    ]);
  });

  it('uploads an offline edit on reconnection', async () => {
    const { sessions } = await renderMember();
    await setOnline(false);
    setBigCount(13);
    await advanceTime(UPLOAD_DELAY_MS);
    expect(sessions.getRecords()).toMatchObject([{ big: 12 }]);
    await setOnline(true);
    expect(sessions.getRecords()).toMatchObject([{ big: 13 }]);
  });

  it("polls for another device's edit", async () => {
    const { sessions } = await renderMember();
    sessions.writeRecord(session.id, { ...session, big: 20 });
    await advanceTime(POLL_INTERVAL_MS);
    expect(playSessionCollection.get(session.id).big).toBe(20);
  });

  it('shows a failure on the account screen', async () => {
    await renderMember({ 'POST /sessions/sync': undefined });
    await pressButton(/Mika/);
    expect(screen.getByText('Could not sync')).toBeOnTheScreen();
  });

  it('keeps showing a failed download after an upload that skips its collection', async () => {
    await renderMember({ 'POST /estimates/sync': undefined });
    await pressButton(/Mika/);
    setBigCount(13);
    await advanceTime(UPLOAD_DELAY_MS);
    expect(screen.getByText('Could not sync')).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  beforeEach(() =>
    renderMember({ 'POST /sessions/sync': () => Promise.reject(createApiError(401, 'unauthorized')) }),
  );

  async function signInAs(user) {
    const { api, sessions } = createAccountApi({ user });
    installFakeApi(api);
    await signIn();
    return sessions;
  }

  it("is a guest without the account's records", () => {
    expect(screen.getByText('You are a guest')).toBeOnTheScreen();
    expect(playSessionCollection.listLoaded()).toEqual([]);
  });

  it('uploads the unsynced records when the same account signs in', async () => {
    expect((await signInAs(buildUser())).getRecords()).toEqual([session]);
  });

  it('neither shows nor uploads them for another account', async () => {
    const sessions = await signInAs(buildUser({ id: 'other-user', displayName: 'Ren' }));
    expect(screen.getByText('Ren')).toBeOnTheScreen();
    expect([...playSessionCollection.listLoaded(), ...sessions.getRecords()]).toEqual([]);
  });
});

describe('sign-out', () => {
  it('uploads pending changes first', async () => {
    const { sessions } = await renderMember();
    await pressButton(/Mika/);
    await pressButton('Sign out');
    setBigCount(13);
    await pressButton('Sign out');
    expect(sessions.getRecords()).toMatchObject([{ big: 13 }]);
  });

  it("removes the account's records and cached responses", async () => {
    await renderMember();
    queryClient.setQueryData(['private'], USER_ID);
    await advanceTime(2000);
    await confirmAccountAction('Sign out');
    expect(await readStorage()).not.toContain(USER_ID);
  });

  it("deletes the account's files", async () => {
    const { adapters } = await renderMember();
    await confirmAccountAction('Sign out');
    expect(adapters.files.deleteFile).toHaveBeenCalledWith('saved.png');
  });

  it('revokes and deletes the token', async () => {
    const { adapters, api } = await renderMember();
    await confirmAccountAction('Sign out');
    expect(api['POST /auth/sign-out'].mock.lastCall[0].headers.Authorization).toBe(`Bearer ${AUTH_TOKEN}`);
    expect(await adapters.secureStorage.getItem('auth-token')).toBeNull();
  });

  it('asks first when a change cannot be uploaded', async () => {
    await renderMember({ 'POST /sessions/sync': undefined });
    await confirmAccountAction('Sign out');
    expect(screen.getByText(/^1 change could not be uploaded/)).toBeOnTheScreen();
    expect(await readStorage()).toContain(session.id);
  });

  it('discards the change when the member agrees', async () => {
    await renderMember({ 'POST /sessions/sync': undefined });
    await confirmAccountAction('Sign out');
    await pressButton('Discard and sign out');
    expect(await readStorage()).not.toContain(session.id);
  });
});

describe('account deletion', () => {
  it("removes the account's records from the device", async () => {
    const { api } = await renderMember();
    await confirmAccountAction('Delete account', 'Delete permanently');
    expect(api['DELETE /me']).toHaveBeenCalled();
    expect(await readStorage()).not.toContain(USER_ID);
  });

  it('removes them when a retry shows that the first request succeeded', async () => {
    const { api } = await renderMember();
    api['DELETE /me']
      .mockRejectedValueOnce(new Error('response lost'))
      .mockRejectedValueOnce(createApiError(401, 'account_deleted'));
    await confirmAccountAction('Delete account', 'Delete permanently');
    await pressButton('Delete permanently');
    expect(await readStorage()).not.toContain(USER_ID);
  });

  it('says that the account remains when the token has expired', async () => {
    await renderMember({ 'DELETE /me': () => Promise.reject(createApiError(401, 'unauthorized')) });
    await confirmAccountAction('Delete account', 'Delete permanently');
    expect(screen.getByText(/Your account was not deleted/)).toBeOnTheScreen();
  });

  it.each([
    ['account_deleted', false],
    ['unauthorized', true],
  ])('on another device, a 401 with the code %s keeps the records: %s', async (code, shouldKeepRecords) => {
    await renderMember({ 'GET /me': () => Promise.reject(createApiError(401, code)) });
    await advanceTime(2000);
    expect((await readStorage()).includes(session.id)).toBe(shouldKeepRecords);
  });

  it('keeps them when the request fails', async () => {
    await renderMember({ 'DELETE /me': undefined });
    await confirmAccountAction('Delete account', 'Delete permanently');
    expect(await readStorage()).toContain(session.id);
  });
});

it('changes the display name', async () => {
  await renderMember();
  await pressButton(/Mika/);
  await pressButton('Change display name');
  await typeText(/^Display name/, 'Ren');
  await pressButton('Save');
  expect(screen.getByText('Ren')).toBeOnTheScreen();
});

it('explains a ban that was set after sign-in', async () => {
  await renderMember({ 'GET /me': () => buildUser({ banned: true }) });
  await pressButton(/Mika/);
  expect(screen.getByText(/This account is suspended/)).toBeOnTheScreen();
});
