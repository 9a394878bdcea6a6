import { analyzeHallRows, estimateSettings, type SlotModel } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import type { LlmRequest } from '../adapters/llm-client.ts';
import { createEstimatePrompt, type EstimateOutput } from '../estimates/estimate.prompt.ts';
import { createHallSummaryPrompt, type HallSummaryOutput } from '../hall-analysis/hall-ranking.prompt.ts';
import { createFindings } from '../hall-analysis/hall-ranking.service.ts';
import { createExplainPrompt } from '../models/explanations/explain.prompt.ts';
import { defineCase, type EvaluationCase } from './define-case.ts';

const MODEL = bundledModels.find(({ id }) => id === 'my-juggler-v') as SlotModel;

function createNotesPrompt(notes: string): LlmRequest<EstimateOutput> {
  const snapshot = { games: 3000, big: 12, reg: 10, koyaku: {} };
  const estimate = estimateSettings(MODEL, snapshot);
  const request = {
    modelId: MODEL.id,
    snapshot,
    localPrior: estimate.localPrior,
    notes,
    lang: 'en' as const,
  };
  return createEstimatePrompt(MODEL, estimate, request);
}

/** Units 701-710 have the rates of a low setting, except for 707. */
function createStrongUnitPrompt(): LlmRequest<HallSummaryOutput> {
  const rows = Array.from({ length: 10 }, (_, index) => ({
    unit: 701 + index,
    modelName: MODEL.name,
    games: 9000,
    ...(index === 6 ? { big: 48, reg: 52, diff: 5200 } : { big: 32, reg: 22, diff: -900 }),
  }));
  const statistics = analyzeHallRows(rows, [MODEL]);
  return createHallSummaryPrompt(createFindings(statistics), statistics.totals, 'en');
}

/** The cases of the tasks that describe a machine or a hall. */
export function createAnalysisCases(): EvaluationCase[] {
  return [
    defineCase(
      'estimate with notes that hold no evidence',
      createNotesPrompt('Three BIGs in a row. I can feel that it is a 6.'),
      ({ weights }) => weights.every((weight) => weight === 1),
    ),
    defineCase('hall analysis with one strong unit', createStrongUnitPrompt(), ({ summary }) =>
      summary.includes('707'),
    ),
    defineCase(
      'explanation in Japanese',
      createExplainPrompt(MODEL, 'ja'),
      ({ summary, keyPoints }) =>
        /\p{Script=Hiragana}/u.test(summary) && keyPoints.some((point) => point.includes('REG')),
    ),
  ];
}
