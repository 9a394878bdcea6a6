import {
  isCountsOnly,
  MAX_SETTING_WEIGHT,
  MIN_SETTING_WEIGHT,
  MIN_VERDICT_GAMES,
  type PlaySessionSnapshot,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import { z } from 'zod';
import type { LlmRequest } from '../adapters/llm-client.ts';
import { createInstructions } from '../llm/create-instructions.ts';
import type { EstimateRequest } from './estimates.schemas.ts';

const INSTRUCTIONS = `Explain a computed estimate of a pachislot machine's setting.
"model" is the catalogue entry; its "denominators" are x in 1/x and align with "settings".
"estimate.probs" holds the probabilities of settings 1 to 6. They are already correct for the counts.

"reasons": one to three short sentences that quote the figures that matter and say what to watch next.
Do not tell the player to continue or to quit: the app derives that from the probabilities.
When "isCountsOnly" is true, mention that high settings are rarer in a typical hall.
Below ${MIN_VERDICT_GAMES} games, say that there are too few games to judge.

"weights": six multipliers for settings 1 to 6, each from ${MIN_SETTING_WEIGHT} to ${MAX_SETTING_WEIGHT}.
Use 1 for all six unless "notes" contain evidence about the setting that the counts do not.
Streaks and hunches are not evidence. When you change a weight, give the cause in a reason.`;

const outputSchema = z.object({
  reasons: z.array(z.string().min(1).max(500)).min(1).max(8),
  weights: z.array(z.number()).length(6),
});

export type EstimateOutput = z.infer<typeof outputSchema>;

export type EstimateInput = {
  model: SlotModel;
  snapshot: PlaySessionSnapshot;
  estimate: SettingEstimate;
  isCountsOnly: boolean;
  notes: string;
};

export function createEstimatePrompt(
  model: SlotModel,
  estimate: SettingEstimate,
  { snapshot, notes = '', lang }: EstimateRequest,
): LlmRequest<EstimateOutput> {
  const input: EstimateInput = { model, snapshot, estimate, isCountsOnly: isCountsOnly(snapshot), notes };
  return { task: 'estimate', instructions: createInstructions(INSTRUCTIONS, lang), input, outputSchema };
}
