import AsyncStorage from '@react-native-async-storage/async-storage';
import models from '@rokuscope/shared/data/models.json';
import { openOwnerStores } from '@/stores/registry';
import { buildHallAnalysis } from '../../../test/hall-analyses';
import { createStorageEntries } from '../../../test/storage-entries';
import { deleteHallAnalyses, hallAnalysisCollection, listHallDays } from './hall-analyses';
import { dayTotalsCollection, loadHallHistory, pruneHistoryCache } from './history-cache';

const HALL_ID = 'sample_shinjuku';

function loadHistory(catalog = models) {
  return loadHallHistory(
    listHallDays(HALL_ID).map(({ group }) => group),
    catalog,
  );
}

beforeEach(async () => {
  const analyses = ['2027-01-07', '2027-01-06'].map((date) => buildHallAnalysis({ date }));
  await openOwnerStores(null);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(createStorageEntries({ 'guest/hall-analyses': analyses }));
  await openOwnerStores(null);
});

it('gives the same history after a restart, without loading a table', async () => {
  const history = await loadHistory();
  await openOwnerStores(null);
  expect(await loadHistory()).toEqual(history);
  expect(hallAnalysisCollection.listLoaded()).toEqual([]);
});

it('rebuilds the totals when the catalogue changes', async () => {
  await loadHistory([]);
  expect((await loadHistory()).days[0].models).toMatchObject([{ modelId: 'my-juggler-v' }]);
});

it('drops the totals of a deleted day', async () => {
  await loadHistory();
  await deleteHallAnalyses({ hallId: HALL_ID, date: '2027-01-07' });
  await pruneHistoryCache();
  expect(dayTotalsCollection.listLoaded()).toMatchObject([{ day: { date: '2027-01-06' } }]);
});
