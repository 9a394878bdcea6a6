import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { loadCollections, RecordCollection } from './record-collection';
import { retryFailedWrites, storageStatusStore } from './storage-writer';

const notes = new RecordCollection({
  name: 'notes',
  scope: 'owner',
  schema: z.object({ id: z.string(), text: z.string() }),
  migrations: [({ id, body }) => ({ id, text: body })],
});
const note = { id: 'a', text: 'First' };

beforeEach(() => loadCollections(null));

it.each([
  ['invalid JSON', '{"version":'],
  ['data outside the schema', '{"version":2,"data":{"id":"b"}}'],
  ['a newer format version', '{"version":3,"data":{"id":"b","text":""}}'],
])('loads the other records when one holds %s', async (_, text) => {
  await notes.save(note);
  await AsyncStorage.setItem('guest/notes/b', text);
  await loadCollections(null);
  expect(notes.getAll()).toEqual([note]);
});

it('leaves an unreadable record in storage', async () => {
  await AsyncStorage.setItem('guest/notes/b', '{');
  await loadCollections(null);
  expect(await AsyncStorage.getItem('guest/notes/b')).toBe('{');
});

it('migrates a record of an earlier format version', async () => {
  await AsyncStorage.setItem(
    'guest/notes/a',
    JSON.stringify({ version: 1, data: { id: 'a', body: 'First' } }),
  );
  await loadCollections(null);
  expect(notes.get('a')).toEqual(note);
});

it("does not load another owner's records", async () => {
  await notes.save(note);
  await loadCollections('member-1');
  expect(notes.getAll()).toEqual([]);
});

it('reports a failed write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await notes.save(note);
  expect(storageStatusStore.getState().hasFailedWrites).toBe(true);
});

it('does not let a retry overwrite a newer write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await notes.save(note);
  await notes.save({ id: 'a', text: 'Second' });
  await retryFailedWrites();
  await loadCollections(null);
  expect(notes.get('a').text).toBe('Second');
});

describe('a partial index', () => {
  const tasks = new RecordCollection({
    name: 'tasks',
    scope: 'owner',
    schema: z.object({ id: z.string(), isOpen: z.boolean() }),
    isIndexed: ({ isOpen }) => isOpen,
  });

  function listSearchedIds() {
    const isMatch = jest.fn();
    tasks.findIndexed(isMatch);
    return isMatch.mock.calls.map(([{ id }]) => id);
  }

  beforeEach(async () => {
    await tasks.save({ id: 'open', isOpen: true });
    await tasks.save({ id: 'closed', isOpen: false });
  });

  it.each([
    ['a reload', () => loadCollections(null), ['open']],
    ['a change of owner', () => loadCollections('member'), []],
    ['an update', () => tasks.save({ id: 'open', isOpen: false }), []],
    ['a removal', () => tasks.remove('open'), []],
  ])('searches only the selected records after %s', async (_, changeRecords, expectedIds) => {
    await changeRecords();
    expect(listSearchedIds()).toEqual(expectedIds);
  });
});
