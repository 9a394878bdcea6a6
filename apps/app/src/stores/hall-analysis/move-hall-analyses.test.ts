import AsyncStorage from '@react-native-async-storage/async-storage';
import { openOwnerStores } from '@/stores/registry';
import { buildHallAnalysis, buildStarredUnit, STRONG_ROWS } from '../../../test/hall-analyses';
import { createStorageEntries } from '../../../test/storage-entries';
import { hallAnalysisCollection, listHallDays } from './hall-analyses';
import { listOverlappingDates, moveHallAnalyses } from './move-hall-analyses';
import { starredUnitCollection } from './starred-units';

const SOURCE_ID = 'sample_shinjuku';
const TARGET = { id: 'target', name: 'Target' };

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
