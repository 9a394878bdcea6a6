import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { installIosStorage, iosStorage } from '../../test/ios-async-storage';
import { RecordCollection } from './record-collection';
import { requestFlush, flushOrDiscardWrites, storageStatusStore } from './storage-writer';

installIosStorage();

const notes = new RecordCollection({
  name: 'notes',
  scope: 'owner',
  schema: z.object({ id: z.string(), text: z.string(), group: z.string() }),
  migrations: [({ body, ...fields }) => ({ ...fields, text: body })],
  getGroups: ({ group }) => [group],
});
const note = { id: 'a', text: 'First', group: 'old' };

/** Ten of these fill a page. */
const buildNotes = (noteCount, group) =>
  Array.from({ length: noteCount }, (_, index) => ({
    id: `${group}-${index}`,
    text: 'x'.repeat(2400),
    group,
  }));

async function restartApp(ownerId = null) {
  await flushOrDiscardWrites('');
  iosStorage.restartProcess();
  await notes.open(ownerId, await AsyncStorage.getAllKeys());
}

beforeEach(() => restartApp());

describe.each([
  ['invalid JSON', '{"version":'],
  ['data outside the schema', '{"version":2,"data":{"id":"b"}}'],
  ['a newer format version', '{"version":3,"data":{"id":"b","text":"","group":""}}'],
])('a page in which one record holds %s', (_, text) => {
  beforeEach(async () => {
    await AsyncStorage.setItem(
      'guest/notes#0',
      `b\t${text}\na\t${JSON.stringify({ version: 2, data: note })}`,
    );
    await restartApp();
  });

  it('loads the other records', () => {
    expect(notes.listLoaded()).toEqual([note]);
  });

  it('keeps that record when the page is written', async () => {
    await notes.save({ ...note, text: 'Second' });
    expect(await AsyncStorage.getItem('guest/notes#0')).toContain(text);
  });
});

it('migrates a record of an earlier format version', async () => {
  await AsyncStorage.setItem(
    'guest/notes#0',
    'a\t{"version":1,"data":{"id":"a","body":"First","group":"old"}}',
  );
  await restartApp();
  expect(notes.get('a')).toEqual(note);
});

it('keeps a field that the schema does not know', async () => {
  await notes.save({ ...note, color: 'red' });
  await restartApp();
  expect(notes.get('a').color).toBe('red');
});

it("does not load another owner's records", async () => {
  await notes.save(note);
  await restartApp('member');
  expect(notes.listLoaded()).toEqual([]);
});

it('reports a failed write', async () => {
  iosStorage.remainingOperationCount = 0;
  await notes.save(note);
  expect(storageStatusStore.getState().hasFailedWrites).toBe(true);
});

it('stores a failed write on a retry', async () => {
  iosStorage.remainingOperationCount = 0;
  await notes.save(note);
  iosStorage.remainingOperationCount = Infinity;
  await requestFlush();
  await restartApp();
  expect(notes.get('a')).toEqual(note);
});

describe('with several pages', () => {
  beforeEach(async () => {
    for (const record of [note, ...buildNotes(30, 'old'), ...buildNotes(25, 'new')]) void notes.save(record);
    await restartApp();
  });

  it('loads only the last page at launch', () => {
    expect(notes.listLoaded()).toHaveLength(5);
  });

  it('lists the groups of unloaded records', () => {
    expect(notes.listGroups()).toEqual(['old', 'new']);
  });

  it('loads only the pages of a group', async () => {
    await notes.load({ groups: ['new'] });
    expect(notes.listLoaded()).toHaveLength(25);
  });

  it('loads a record by its id', async () => {
    await notes.load({ ids: ['a'] });
    expect(notes.get('a')).toEqual(note);
  });

  it('loads every record when the index is corrupt', async () => {
    await AsyncStorage.setItem('guest/notes#index', '{');
    await restartApp();
    expect(notes.listLoaded()).toHaveLength(56);
  });

  it('writes one file for a repeated edit', async () => {
    await notes.load({ ids: ['a'] });
    await notes.save({ ...note, text: 'Second' });
    iosStorage.remainingOperationCount = 1;
    expect(await notes.save({ ...note, text: 'Third' })).toBe(true);
  });

  it.each([0, 1, 2, 3])(
    'finds a record in its group after a kill at file operation %i',
    async (operationCount) => {
      await notes.load({ ids: ['a'] });
      iosStorage.remainingOperationCount = operationCount;
      await notes.save({ ...note, group: 'moved' });
      await restartApp();

      const groups = notes.listGroups();
      await notes.load('all');
      expect(groups).toContain(notes.get('a').group);
    },
  );

  it("keeps every record once when the guest's move is killed at any point and repeated", async () => {
    const guestFiles = new Map(iosStorage.files);
    for (let operationCount = 0, isKilled = true; isKilled; operationCount += 1) {
      iosStorage.files = new Map(guestFiles);
      await restartApp('member');
      iosStorage.remainingOperationCount = operationCount;
      isKilled = await notes.moveGuestData(await AsyncStorage.getAllKeys()).catch(() => true);

      await restartApp('member');
      await notes.moveGuestData(await AsyncStorage.getAllKeys());
      await restartApp('member');
      await notes.load('all');
      expect(notes.listLoaded()).toHaveLength(56);
    }
  });
});
