import { getModelMatcher, type Language, type MachineModel } from '@rokuscope/shared';
import type { HallAnalysisRequest } from '@/api/generated/client';
import { unpackRows, type HallAnalysis } from './hall-analysis';

export function createAnalysisRequest(
  { table }: HallAnalysis,
  models: MachineModel[],
  lang: Language,
): HallAnalysisRequest {
  const matchModel = getModelMatcher(models);
  const unlistedModelNames: Record<string, string> = {};
  const modelIds = table.modelNames.map((name, index) => {
    const model = matchModel(name);
    if (model) return model.id;
    const unlistedId = `unlisted-${index}`;
    unlistedModelNames[unlistedId] = name;
    return unlistedId;
  });
  const rows = unpackRows(table).map(({ unit, games, diff, big, reg }, index) => ({
    unit,
    modelId: modelIds[table.modelIndex[index]],
    games,
    diff,
    big,
    reg,
  }));
  return { rows, unlistedModelNames, lang };
}
