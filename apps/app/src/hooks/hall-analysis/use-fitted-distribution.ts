import {
  fitSettingDistribution,
  isJuggler,
  type FittedDistribution,
  type HallRow,
  type SlotModel,
} from '@rokuscope/shared';
import { useModels } from '@/hooks/models/use-models';
import { unpackRows, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { useHallAnalyses } from './use-hall-analyses';

const MAX_DAY_COUNT = 60;

function* readRecentDays(analyses: HallAnalysis[]): Generator<HallRow[]> {
  for (const { table } of analyses) {
    yield unpackRows(table);
  }
}

/** Returns the distribution fitted to a hall's saved analyses; null unless `model` is a Juggler and they have some. */
export function useFittedDistribution(
  hallId: string | null,
  model: SlotModel | undefined,
): FittedDistribution | null {
  const models = useModels();
  const analyses = useHallAnalyses(model && isJuggler(model) ? hallId : null, MAX_DAY_COUNT);
  return analyses?.length ? fitSettingDistribution(readRecentDays(analyses), models) : null;
}
