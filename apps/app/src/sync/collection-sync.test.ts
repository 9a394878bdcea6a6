import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import { flushOrDiscardWrites } from '@/storage/storage-writer';
import { createFakeSyncServer } from '../../test/fake-sync-server';
import { installIosStorage, iosStorage } from '../../test/ios-async-storage';
import { CollectionSync } from './collection-sync';

installIosStorage();

const sendRequest = jest.fn();
let notes;
let noteSync;
let server;

const buildNote = (text, id = 'a') => ({ fileName: null, text, id });
const listTexts = (records) => records.map(({ text }) => text).sort();
const syncNotes = async (signal = new AbortController().signal) =>
  noteSync.exchangeChanges(await noteSync.listUploadIds(), signal);

async function restartApp(migrations = []) {
  await flushOrDiscardWrites('');
  iosStorage.restartProcess();
  notes = new RecordCollection({
    name: 'notes',
    scope: 'owner',
    schema: z.object({ id: z.string(), text: z.string(), fileName: z.string().nullable() }),
    migrations,
    isSynced: true,
    deviceOnlyFields: { fileName: null },
  });
  noteSync = new CollectionSync({ collection: notes, sendRequest });
  for (const store of [notes, noteSync.cursorValue])
    await store.open('member', await AsyncStorage.getAllKeys());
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
    device: listTexts(notes.listLoaded()),
    server: listTexts(server.getRecords()),
    pendingIds: await noteSync.listUploadIds(),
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
  expect(await noteSync.listUploadIds()).toEqual([]);
});

describe('after an upgrade whose migration adds a field', () => {
  const upgradeApp = () => restartApp([(note) => ({ ...note, color: 'red' })]);

  it('has nothing pending', async () => {
    await upgradeApp();
    expect(await noteSync.listUploadIds()).toEqual([]);
  });

  it("applies another device's edit and deletion without a conflict", async () => {
    await notes.save(buildNote('second', 'b'));
    await syncNotes();
    server.writeRecord('a', buildNote('remote'));
    server.writeRecord('b', null);
    await upgradeApp();
    await expectConvergence(['remote']);
  });
});

it('uploads a field that its schema does not know with an edit', async () => {
  server.writeRecord('a', { ...buildNote('remote'), color: 'red' });
  await syncNotes();
  await notes.save({ ...notes.get('a'), text: 'local' });
  await syncNotes();
  expect(server.getRecords()).toMatchObject([{ text: 'local', color: 'red' }]);
});

it.each([
  ['edit', buildNote('remote'), ['remote']],
  ['deletion', null, []],
])("applies another device's %s of an upload whose response was lost", async (_, remote, expectedTexts) => {
  await notes.save(buildNote('local'));
  await syncWithLostResponse();
  server.writeRecord('a', remote);
  await expectConvergence(expectedTexts);
});

it.each([0, 1, 2, 3, 4])(
  'keeps one copy of a conflict after a kill at file operation %i',
  async (operationCount) => {
    server.writeRecord('a', buildNote('remote'));
    await notes.save(buildNote('local'));
    iosStorage.remainingOperationCount = operationCount;
    await syncNotes().catch(() => {});
    await restartApp();
    await expectConvergence(['local', 'remote']);
  },
);

it('uploads a record that is created again after its deletion', async () => {
  await notes.remove('a');
  await syncNotes();
  await notes.save(buildNote('again'));
  await expectConvergence(['again']);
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
  await syncNotes();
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
  await AsyncStorage.setItem('member/notes#0', 'a\t{');
  await restartApp();
  await expectConvergence(['synced']);
});

it('does not upload the old record after a download failed to be stored', async () => {
  server.writeRecord('a', buildNote('remote'));
  iosStorage.remainingOperationCount = 0;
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
  await syncNotes();
  server.writeRecord('a', buildNote('remote'));
  await syncNotes();
  expect(notes.listLoaded()).toEqual([{ id: 'a', text: 'remote', fileName: 'reel.jpg' }]);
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
  for (let index = 0; index < 600; index += 1)
    server.writeRecord(`id-${index}`, buildNote('remote', `id-${index}`));
  await syncNotes();
  expect(notes.listLoaded()).toHaveLength(601);
});

it('discards a response that arrives after the account changed', async () => {
  const controller = new AbortController();
  server.writeRecord('a', buildNote('remote'));
  interceptResponse(() => {
    controller.abort();
    return notes.open(null, []);
  });
  await expect(syncNotes(controller.signal)).rejects.toThrow('account changed');
  expect(notes.listLoaded()).toEqual([]);
});
