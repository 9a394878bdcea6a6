import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createFakeSyncServer } from '../../test/fake-sync-server';
import { loadCollections, RecordCollection } from '@/storage/record-collection';
import { CollectionSync } from './collection-sync';

const notes = new RecordCollection({
  name: 'notes',
  scope: 'owner',
  schema: z.object({ id: z.string(), text: z.string(), fileName: z.string().nullable() }),
});
const sendRequest = jest.fn();
const noteSync = new CollectionSync({ collection: notes, sendRequest, deviceOnlyFields: { fileName: null } });
let server;

const buildNote = (text, id = 'a') => ({ fileName: null, text, id });
const listTexts = (records) => records.map(({ text }) => text).sort();
const syncNotes = (signal = new AbortController().signal) =>
  noteSync.exchangeChanges(noteSync.getPendingIds(), signal);

async function restartApp() {
  await loadCollections('member');
  noteSync.restoreMissingRecords();
}

/** Runs `callback` after the server has handled the next request and before the device gets the response. */
function interceptResponse(callback) {
  sendRequest.mockImplementationOnce(async (request) => {
    const response = server.syncRecords(request);
    await callback();
    return response;
  });
}

async function syncWithLostResponse() {
  interceptResponse(() => Promise.reject(new Error('timeout')));
  await expect(syncNotes()).rejects.toThrow('timeout');
}

/** The second run uploads a conflict copy that the first created. */
async function expectConvergence(expectedTexts) {
  await syncNotes();
  await syncNotes();
  expect({
    device: listTexts(notes.getAll()),
    server: listTexts(server.getRecords()),
    pendingIds: noteSync.getPendingIds(),
  }).toEqual({
    device: expectedTexts,
    server: expectedTexts,
    pendingIds: [],
  });
}

beforeEach(async () => {
  server = createFakeSyncServer();
  sendRequest.mockImplementation(async (request) => server.syncRecords(request));
  await restartApp();
  await notes.save(buildNote('synced'));
  await syncNotes();
  sendRequest.mockClear();
});

it('has nothing pending after a restart', async () => {
  await restartApp();
  expect(noteSync.getPendingIds()).toEqual([]);
});

it('adds no storage write to a save', async () => {
  AsyncStorage.setItem.mockClear();
  await notes.save(buildNote('local'));
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

it('lets other tasks run while it hashes many records', async () => {
  for (let index = 0; index < 50; index += 1) await notes.save(buildNote('local', `id-${index}`));
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);
  await noteSync.cacheHashes();
  expect(otherTask).toHaveBeenCalled();
});

it('uploads an edit made just before a restart', async () => {
  await notes.save(buildNote('local'));
  await restartApp();
  await expectConvergence(['local']);
});

it('uploads a deletion made just before a restart', async () => {
  await notes.remove('a');
  await restartApp();
  await expectConvergence([]);
});

it("downloads another device's edit", async () => {
  server.writeRecord('a', buildNote('remote'));
  await expectConvergence(['remote']);
});

it("downloads another device's deletion", async () => {
  server.writeRecord('a', null);
  await expectConvergence([]);
});

it('keeps both versions of a conflict', async () => {
  server.writeRecord('a', buildNote('remote'));
  await notes.save(buildNote('local'));
  await expectConvergence(['local', 'remote']);
});

it('keeps one record when both devices made the same edit', async () => {
  server.writeRecord('a', buildNote('same'));
  await notes.save(buildNote('same'));
  await expectConvergence(['same']);
});

it('does not restore a record that another device deleted', async () => {
  server.writeRecord('a', null);
  await notes.save(buildNote('local'));
  await expectConvergence([]);
});

it("does not delete another device's newer edit", async () => {
  server.writeRecord('a', buildNote('remote'));
  await notes.remove('a');
  await expectConvergence(['remote']);
});

it('keeps an edit made while an upload is in flight', async () => {
  await notes.save(buildNote('first'));
  interceptResponse(() => notes.save(buildNote('second')));
  await expectConvergence(['second']);
});

it('keeps an edit made while a download of the same record is in flight', async () => {
  server.writeRecord('a', buildNote('remote'));
  interceptResponse(() => notes.save(buildNote('local')));
  await expectConvergence(['local', 'remote']);
});

it('keeps a deletion made while an upload is in flight', async () => {
  await notes.save(buildNote('local'));
  interceptResponse(() => notes.remove('a'));
  await expectConvergence([]);
});

it('creates no conflict with its own upload whose response was lost', async () => {
  await notes.save(buildNote('first'));
  await syncWithLostResponse();
  await notes.save(buildNote('second'));
  await restartApp();
  await expectConvergence(['second']);
});

it('uploads the undoing of an edit whose response was lost', async () => {
  await notes.save(buildNote('first'));
  await syncWithLostResponse();
  await notes.save(buildNote('synced'));
  await expectConvergence(['synced']);
});

it('uploads the deletion of a new record whose response was lost', async () => {
  await notes.save(buildNote('new', 'b'));
  await syncWithLostResponse();
  await notes.remove('b');
  await expectConvergence(['synced']);
});

it('downloads a corrupt record again instead of deleting it', async () => {
  await AsyncStorage.setItem('member/notes/a', '{');
  await restartApp();
  await expectConvergence(['synced']);
});

it('does not upload the old record after a download failed to be stored', async () => {
  server.writeRecord('a', buildNote('remote'));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(syncNotes()).rejects.toThrow('Device storage');
  await restartApp();
  await expectConvergence(['remote']);
});

it('requests a record of a newer format version again after a restart', async () => {
  server.writeRecord('b', buildNote('newer format', 'b'), 2);
  await syncNotes();
  await restartApp();
  await syncNotes();
  expect(sendRequest.mock.lastCall[0]).toEqual({ cursor: 0, changes: [] });
});

it('does not upload a device-only field', async () => {
  await notes.save({ ...buildNote('local'), fileName: 'reel.jpg' });
  await syncNotes();
  expect(server.getRecords()).toEqual([buildNote('local')]);
});

it('keeps a device-only field when the record is downloaded', async () => {
  await notes.save({ ...buildNote('synced'), fileName: 'reel.jpg' });
  server.writeRecord('a', buildNote('remote'));
  await syncNotes();
  expect(notes.getAll()).toEqual([{ id: 'a', text: 'remote', fileName: 'reel.jpg' }]);
});

it.each([
  [250, 10, [100, 100, 50]],
  [3, 250_000, [2, 1]],
])('uploads %i records of %i characters in batches of %j', async (recordCount, length, expectedSizes) => {
  for (let index = 0; index < recordCount; index += 1)
    await notes.save(buildNote('x'.repeat(length), `id-${index}`));
  await syncNotes();
  expect(sendRequest.mock.calls.map(([{ changes }]) => changes.length)).toEqual(expectedSizes);
});

it('downloads every page', async () => {
  for (let index = 0; index < 250; index += 1)
    server.writeRecord(`id-${index}`, buildNote('remote', `id-${index}`));
  await syncNotes();
  expect(notes.getAll()).toHaveLength(251);
});

it('discards a response that arrives after the account changed', async () => {
  const controller = new AbortController();
  server.writeRecord('a', buildNote('remote'));
  interceptResponse(() => {
    controller.abort();
    return loadCollections(null);
  });
  await expect(syncNotes(controller.signal)).rejects.toThrow('account changed');
  expect(notes.getAll()).toEqual([]);
});
