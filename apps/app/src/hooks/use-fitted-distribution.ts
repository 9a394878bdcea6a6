import {
  fitSettingDistribution,
  isJuggler,
  type FittedDistribution,
  type HallRow,
  type SlotModel,
} from '@rokuscope/shared';
import { hallAnalysisCollection } from '@/stores/hall-analyses';
import { unpackRows, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { useModels } from './use-models';
import { useRecords } from './use-records';

const MAX_DAY_COUNT = 60;

function* readRecentDays(analyses: HallAnalysis[]): Generator<HallRow[]> {
  for (const { table } of sortNewestFirst(analyses, ({ date }) => date).slice(0, MAX_DAY_COUNT)) {
    yield unpackRows(table);
  }
}

/** Returns the distribution fitted to a hall's saved analyses; null unless `model` is a Juggler and they have some. */
export function useFittedDistribution(
  hallId: string | null,
  model: SlotModel | undefined,
): FittedDistribution | null {
  const models = useModels();
  const analyses = useRecords(hallAnalysisCollection);
  if (hallId === null || !model || !isJuggler(model)) return null;
  return fitSettingDistribution(
    readRecentDays(analyses.filter((analysis) => analysis.hallId === hallId)),
    models,
  );
}
