import { beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { buildChange, buildEstimate, buildSession } from '../../test/support/sync.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { USER_QUOTA_BYTES } from './plan-upload.ts';

const app = useTestApp();
let member;
let session;

beforeEach(async () => {
  member = await createMember(app);
  session = buildSession();
});

async function syncChanges(changes, { cursor = 0, path = '/sessions/sync', caller = member } = {}) {
  return (await app.http.post(path).set(caller.headers).send({ cursor, changes })).body;
}

async function downloadRecords(options) {
  return (await syncChanges([], options)).items.map(({ data }) => data);
}

const buildEdit = (changes, baseRevision) => buildChange({ ...session, ...changes }, { baseRevision });
const buildDeletion = (baseRevision) => buildChange(session, { data: null, baseRevision });

describe('POST /sessions/import', () => {
  function importRecords(estimates = []) {
    return app.http
      .post('/sessions/import')
      .set(member.headers)
      .send({
        sessions: [buildChange(session)],
        estimates: estimates.map((estimate) => buildChange(estimate)),
      });
  }

  it('sets ownerId', async () => {
    await importRecords();
    expect(await downloadRecords()).toEqual([{ ...session, ownerId: member.id }]);
  });

  it('stores the estimates', async () => {
    const estimate = buildEstimate({ sessionId: session.id });
    await importRecords([estimate]);
    expect(await downloadRecords({ path: '/estimates/sync' })).toEqual([estimate]);
  });

  it('duplicates nothing when it is repeated', async () => {
    const estimates = [buildEstimate({ sessionId: session.id })];
    const { body } = await importRecords(estimates);
    expect((await importRecords(estimates)).body).toEqual(body);
    expect(await downloadRecords()).toHaveLength(1);
  });

  it('does not undo a later edit when it is repeated', async () => {
    await importRecords();
    await syncChanges([buildEdit({ big: 13 }, 1)]);
    await importRecords();
    expect(await downloadRecords()).toMatchObject([{ big: 13 }]);
  });
});

describe('POST /sessions/sync with a session at revision 1', () => {
  beforeEach(() => syncChanges([buildChange(session)]));

  it('returns only the records after cursor', async () => {
    const newSession = buildSession();
    await syncChanges([buildChange(newSession)]);
    expect(await downloadRecords({ cursor: 1 })).toMatchObject([{ id: newSession.id }]);
  });

  it('does not send an upload back to its device', async () => {
    expect(await syncChanges([buildEdit({ big: 13 }, 1)], { cursor: 1 })).toMatchObject({
      items: [],
      nextCursor: 2,
    });
  });

  it('reports a deletion as a tombstone', async () => {
    await syncChanges([buildDeletion(1)]);
    expect((await syncChanges([], { cursor: 1 })).items).toMatchObject([{ id: session.id, data: null }]);
  });

  it('answers a stale edit with the stored version, whatever the device clock says', async () => {
    await syncChanges([buildEdit({ big: 13 }, 1)]);
    const { upload } = await syncChanges([buildEdit({ big: 99, updatedAt: '2099-01-01T00:00:00.000Z' }, 1)]);
    expect(upload).toMatchObject({ accepted: [], conflicts: [{ revision: 2, data: { big: 13 } }] });
  });

  it('does not let a stale edit restore a deleted session', async () => {
    await syncChanges([buildDeletion(1)]);
    await syncChanges([buildEdit({ big: 13 }, 1)]);
    expect(await downloadRecords()).toEqual([null]);
  });

  it('does not let a stale deletion remove newer counts', async () => {
    await syncChanges([buildEdit({ big: 13 }, 1)]);
    await syncChanges([buildDeletion(1)]);
    expect(await downloadRecords()).toMatchObject([{ big: 13 }]);
  });

  it('accepts one of several concurrent edits', async () => {
    const responses = await Promise.all([13, 14, 15, 16].map((big) => syncChanges([buildEdit({ big }, 1)])));
    expect(responses.flatMap(({ upload }) => upload.accepted)).toHaveLength(1);
  });

  it.each([[[1, 2]], [[2, 1]]])(
    'keeps the later attempt of a change whose attempts arrive as %j',
    async (attempts) => {
      const change = buildEdit({}, 1);
      for (const attempt of attempts)
        await syncChanges([{ ...change, attempt, data: { ...session, big: attempt } }]);
      expect(await downloadRecords()).toMatchObject([{ big: 2 }]);
    },
  );

  describe('after another device has edited a stored change twice', () => {
    let change;

    beforeEach(async () => {
      change = buildEdit({ big: 13 }, 1);
      for (const edit of [change, buildEdit({ big: 14 }, 2), buildEdit({ big: 15 }, 3)])
        await syncChanges([edit]);
    });

    it('reports a retry of that change as superseded', async () => {
      const { upload } = await syncChanges([change]);
      expect(upload).toMatchObject({ supersededIds: [session.id], conflicts: [{ data: { big: 15 } }] });
    });

    it('reports a later attempt of that change as a conflict', async () => {
      const { upload } = await syncChanges([{ ...change, attempt: 2 }]);
      expect(upload).toMatchObject({ supersededIds: [], conflicts: [{ data: { big: 15 } }] });
    });
  });

  it('does not reveal the session to another member who sends its id', async () => {
    const response = await syncChanges([buildEdit({ big: 99 }, 0)], { caller: await createMember(app) });
    expect(response).toMatchObject({ items: [], upload: { conflicts: [] } });
  });

  it('does not let another member overwrite the session by its id', async () => {
    await syncChanges([buildEdit({ big: 99, ownerId: member.id }, 1)], { caller: await createMember(app) });
    expect(await downloadRecords()).toMatchObject([{ big: 12 }]);
  });

  describe('for a banned member', () => {
    beforeEach(() => app.database.query('UPDATE users SET banned = true WHERE id = $1', [member.id]));

    it('stores no change', async () => {
      expect((await syncChanges([buildEdit({ big: 13 }, 1)])).code).toBe('banned');
      expect(await downloadRecords()).not.toMatchObject([{ big: 13 }]);
    });

    it('returns the stored records', async () => {
      expect(await downloadRecords()).toMatchObject([{ big: 12 }]);
    });
  });

  it('accepts a deletion but no new record when the quota is full', async () => {
    await app.database.query('UPDATE sync_counters SET byte_count = $2 WHERE user_id = $1', [
      member.id,
      USER_QUOTA_BYTES,
    ]);
    const newSession = buildSession();
    const { upload } = await syncChanges([buildChange(newSession), buildDeletion(1)]);
    expect(upload).toMatchObject({ accepted: [{ id: session.id }], rejectedIds: [newSession.id] });
  });
});

describe('POST /sessions/sync input', () => {
  it.each([
    ['a negative count', { big: -1 }],
    ['an oversized note', { machineNotes: 'x'.repeat(500_000) }],
  ])('rejects a record with %s and stores the rest of the batch', async (_, overrides) => {
    const invalid = buildSession(overrides);
    const { upload } = await syncChanges([buildChange(invalid), buildChange(session)]);
    expect(upload).toMatchObject({ accepted: [{ id: session.id }], rejectedIds: [invalid.id] });
  });

  it('returns notes with NUL and a lone surrogate unchanged', async () => {
    await syncChanges([buildEdit({ machineNotes: "a\0\ud83d'" }, 0)]);
    expect(await downloadRecords()).toMatchObject([{ machineNotes: "a\0\ud83d'" }]);
  });

  it('refuses a repeated id', async () => {
    expect((await syncChanges([buildChange(session), buildChange(session)])).code).toBe('validation_failed');
  });

  it('refuses deep nesting', async () => {
    const nested = JSON.parse('['.repeat(100) + ']'.repeat(100));
    expect((await syncChanges([buildEdit({ nested }, 0)])).code).toBe('validation_failed');
  });

  it('refuses a cursor beyond the integer range', async () => {
    expect((await syncChanges([], { cursor: 2 ** 31 })).code).toBe('validation_failed');
  });
});

describe('POST /sessions/sync pagination', () => {
  const uploadSessions = (count, overrides) =>
    syncChanges(Array.from({ length: count }, () => buildChange(buildSession(overrides))));

  async function listPageSizes(cursor = 0) {
    const { items, hasMore, nextCursor } = await syncChanges([], { cursor });
    return [items.length, ...(hasMore ? await listPageSizes(nextCursor) : [])];
  }

  it('ends a page at 500 records', async () => {
    for (let index = 0; index < 6; index += 1) await uploadSessions(100);
    expect(await listPageSizes()).toEqual([500, 100]);
  });

  it('ends a page after 1 MB', async () => {
    await uploadSessions(5, { machineNotes: 'x'.repeat(400_000) });
    expect(await listPageSizes()).toEqual([3, 2]);
  });
});
