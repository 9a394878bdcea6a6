import AsyncStorage from '@react-native-async-storage/async-storage';
import models from '@rokuscope/shared/data/models.json';
import { openOwnerStores } from '@/stores/registry';
import { buildHallAnalysis, buildStarredUnit, STRONG_ROWS } from '../../../test/hall-analyses';
import { createStorageEntries } from '../../../test/storage-entries';
import { deleteHallAnalyses, hallAnalysisCollection, listHallDays } from './hall-analyses';
import { dayTotalsCollection, loadHallHistory, pruneHistoryCache } from './history-cache';
import { listOverlappingDates, moveHallAnalyses } from './move-hall-analyses';
import { starredUnitCollection } from './starred-units';

const SOURCE_ID = 'sample_shinjuku';
const TARGET = { id: 'target', name: 'Target' };

function loadHistory(catalog = models) {
  return loadHallHistory(
    listHallDays(SOURCE_ID).map(({ group }) => group),
    catalog,
  );
}

function listDates(hallId) {
  return listHallDays(hallId).map(({ date }) => date);
}

beforeEach(async () => {
  const analyses = [
    buildHallAnalysis({ date: '2027-01-07' }),
    buildHallAnalysis({ date: '2027-01-06' }),
    buildHallAnalysis({ date: '2027-01-06', hallId: TARGET.id, rows: [{ ...STRONG_ROWS[0], unit: 900 }] }),
  ];
  await openOwnerStores(null);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    createStorageEntries({
      'guest/hall-analyses': analyses,
      'guest/starred-units': [buildStarredUnit('2099-01-01', 101)],
    }),
  );
  await openOwnerStores(null);
});

describe('history cache', () => {
  it('gives the same history after a restart, without loading a table', async () => {
    const history = await loadHistory();
    await openOwnerStores(null);
    expect(await loadHistory()).toEqual(history);
    expect(hallAnalysisCollection.listLoaded()).toEqual([]);
  });

  it('is rebuilt when the catalogue changes', async () => {
    await loadHistory([]);
    expect((await loadHistory()).days[0].models).toMatchObject([{ modelId: 'my-juggler-v' }]);
  });

  it('drops the totals of a deleted day', async () => {
    await loadHistory();
    await deleteHallAnalyses({ hallId: SOURCE_ID, date: '2027-01-07' });
    await pruneHistoryCache();
    expect(dayTotalsCollection.listLoaded()).toMatchObject([{ day: { date: '2027-01-06' } }]);
  });
});

describe('moving a hall', () => {
  it('lists the dates that both halls have', () => {
    expect(listOverlappingDates(SOURCE_ID, TARGET.id)).toEqual(['2027-01-06']);
  });

  it.each([
    ['merge', [900, 101, 102, 103]],
    ['replace', [101, 102, 103]],
  ])('with %s, moves every day', async (resolution, expectedUnits) => {
    await moveHallAnalyses(SOURCE_ID, TARGET, resolution);
    expect(hallAnalysisCollection.listLoaded()).toMatchObject([
      { hallName: 'Target', date: '2027-01-07' },
      { hallName: 'Target', date: '2027-01-06', table: { unit: expectedUnits } },
    ]);
  });

  it('with skip, leaves an overlapping day at the source', async () => {
    await moveHallAnalyses(SOURCE_ID, TARGET, 'skip');
    expect(listDates(SOURCE_ID)).toEqual(['2027-01-06']);
  });

  it('onto itself deletes nothing', async () => {
    await moveHallAnalyses(SOURCE_ID, { id: SOURCE_ID, name: 'Same' }, 'replace');
    expect(listDates(SOURCE_ID)).toHaveLength(2);
  });

  it('moves its starred units', async () => {
    await moveHallAnalyses(SOURCE_ID, TARGET, 'merge');
    expect(starredUnitCollection.listLoaded()).toMatchObject([{ hallId: TARGET.id, unit: 101 }]);
  });
});
