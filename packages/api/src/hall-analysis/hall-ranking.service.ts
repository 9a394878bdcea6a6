import { Injectable } from '@nestjs/common';
import {
  analyzeHallRows,
  getHighProbability,
  type HallRow,
  type HallStatistics,
  type MachineModel,
} from '@rokuscope/shared';
import { AiService } from '../ai/ai.service.ts';
import { ModelsService } from '../models/models.service.ts';
import type { Caller } from '../rate-limits/caller.ts';
import { createHallSummaryPrompt } from './hall-ranking.prompt.ts';
import type { HallAnalysisRequest, HallAnalysisResponse, HallFindings } from './hall-ranking.schemas.ts';

/** A row's modelId is used as its modelName when it is neither a catalogue id nor a key of unlistedModelNames. */
function createHallRows(
  { rows, unlistedModelNames = {} }: HallAnalysisRequest,
  models: MachineModel[],
): HallRow[] {
  const namesById = new Map(Object.entries(unlistedModelNames));
  for (const { id, name } of models) namesById.set(id, name);
  return rows.map(({ modelId, ...counts }) => ({
    ...counts,
    modelName: namesById.get(modelId) ?? modelId,
  }));
}

export function createFindings({
  ranking,
  diffs,
  likelyHighUnits,
  lastDigits,
  adjacentRuns,
}: HallStatistics): HallFindings {
  return {
    result: ranking.map((model) => ({
      modelId: model.modelId,
      modelName: model.modelName,
      score: model.score,
      payoutRate: model.payoutRate,
      unitCount: model.unitCount,
      winCount: model.winCount,
      isSmallSample: model.isSmallSample,
      isLikelyHigh: model.isLikelyHigh,
    })),
    diffQuality: diffs.quality,
    likelyHighUnits: likelyHighUnits.flatMap(({ unit, modelName, probs }) =>
      probs ? { unit, modelName, highProbability: getHighProbability(probs) } : [],
    ),
    strongLastDigits: lastDigits.filter(({ isAboveChance }) => isAboveChance).map(({ digit }) => digit),
    adjacentRuns: adjacentRuns.map((run) => ({
      modelName: run[0].modelName,
      firstUnit: run[0].unit,
      lastUnit: run[run.length - 1].unit,
    })),
  };
}

@Injectable()
export class HallRankingService {
  constructor(
    private readonly aiService: AiService,
    private readonly modelsService: ModelsService,
  ) {}

  async analyzeHall(request: HallAnalysisRequest, caller: Caller): Promise<HallAnalysisResponse> {
    const models = await this.modelsService.listModels();
    const statistics = analyzeHallRows(createHallRows(request, models), models);
    const findings = createFindings(statistics);
    const prompt = createHallSummaryPrompt(findings, statistics.totals, request.lang);
    const { summary } = await this.aiService.runTask(prompt, caller);
    return { ...findings, summary };
  }
}
