import type { Language, PlayTotals } from '@rokuscope/shared';
import { z } from 'zod';
import type { LlmRequest } from '../adapters/llm-client.ts';
import { createInstructions } from '../llm/create-instructions.ts';
import type { HallFindings } from './hall-ranking.schemas.ts';

const MAX_SUMMARY_LENGTH = 1500;

/** Bounds every list, so that the prompt's size does not depend on the row count. */
const MAX_LIST_LENGTH = 10;

const INSTRUCTIONS = `Summarise computed statistics of one hall's pachislot machines on one day.
"totals" covers the hall. "payoutRate" is a percentage, and "winCount" counts the units that paid out more than they took.
"topModels" is ordered by "score", the mean medal difference per 1,000 games. The order is not evidence of a setting,
least of all where "isSmallSample" is true.

"summary": two to four short sentences that quote the figures that matter.
Call a model, unit, last digit or run of adjacent units likely high only when it is in "likelyHighModels",
"likelyHighUnits", "strongLastDigits" or "adjacentRuns". When all four are empty, say that nothing stands out.
Unless "diffQuality" is "complete", say that the source hides or lacks medal differences.
One day's results do not predict the next day's settings.`;

const outputSchema = z.object({ summary: z.string().min(1).max(MAX_SUMMARY_LENGTH) });

export type HallSummaryOutput = z.infer<typeof outputSchema>;

export type HallSummaryInput = Omit<HallFindings, 'result'> & {
  totals: PlayTotals;
  topModels: HallFindings['result'];
  likelyHighModels: HallFindings['result'];
};

export function createHallSummaryPrompt(
  { result, diffQuality, likelyHighUnits, strongLastDigits, adjacentRuns }: HallFindings,
  totals: PlayTotals,
  language: Language,
): LlmRequest<HallSummaryOutput> {
  const input: HallSummaryInput = {
    totals,
    diffQuality,
    topModels: result.filter(({ score }) => score !== null).slice(0, MAX_LIST_LENGTH),
    likelyHighModels: result.filter(({ isLikelyHigh }) => isLikelyHigh).slice(0, MAX_LIST_LENGTH),
    likelyHighUnits: likelyHighUnits.slice(0, MAX_LIST_LENGTH),
    strongLastDigits,
    adjacentRuns: adjacentRuns.slice(0, MAX_LIST_LENGTH),
  };
  return {
    task: 'hall_analysis',
    instructions: createInstructions(INSTRUCTIONS, language),
    input,
    outputSchema,
  };
}
