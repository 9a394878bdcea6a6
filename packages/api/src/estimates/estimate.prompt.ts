import {
  getDistributionBasis,
  getHighProbability,
  listHintTallies,
  MAX_SETTING_WEIGHT,
  MIN_SETTING_WEIGHT,
  MIN_VERDICT_GAMES,
  type Ceiling,
  type DistributionBasis,
  type HintOption,
  type HintTally,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import { z } from 'zod';
import type { LlmRequest } from '../adapters/llm-client.ts';
import { createInstructions } from '../llm/create-instructions.ts';
import type { EstimateRequest } from './estimates.schemas.ts';

const INSTRUCTIONS = `Explain a computed estimate of a pachislot machine's setting.
"model" is from the catalogue; its "denominators" are x in 1/x and align with "settings".
"estimate.probs" holds the probabilities of settings 1 to 6, and "highProbability" that of setting 4 or higher.
They already include the counts, the "hints" seen and how common each setting is ("basis"; "default" is an ordinary day).
"localPrior" is the counts alone and overstates high settings: never quote it.
Evidence whose "status" is not "used", and a hint whose "isUsed" is false, changed no figure.

"reasons": one to three short sentences that quote the figures that matter and say what to watch next.
Do not tell the player to continue or to quit: the app derives that from the probabilities.
When "evidenceStrength" is "weak", say that nothing yet points to a high setting.
When "expectedPayoutRate" is under 100, say so. For a "mistyped" counter, ask the player to check its count.
Name a counter's closest setting only from its "nearestSettings".
The estimate ignores "ceilings" (天井). Never put a value on one or suggest playing towards it.
Below ${MIN_VERDICT_GAMES} games, say that there are too few games to judge.

"weights": six multipliers for settings 1 to 6, each from ${MIN_SETTING_WEIGHT} to ${MAX_SETTING_WEIGHT}.
Use 1 for all six unless "notes" contain evidence about the setting that the counts and hints do not.
Streaks and hunches are not evidence. When you change a weight, give the cause in a reason.`;

const outputSchema = z.object({
  reasons: z.array(z.string().min(1).max(500)).min(1).max(8),
  weights: z.array(z.number()).length(6),
});

export type EstimateOutput = z.infer<typeof outputSchema>;

type ModelSummary = Pick<
  SlotModel,
  'name' | 'machineType' | 'settings' | 'settingLabels' | 'payoutRates' | 'gameBasis' | 'counters'
> & { ceilings: Pick<Ceiling, 'countUnit' | 'limit' | 'reward'>[] };

type HintSummary = Pick<HintOption, 'meaning' | 'strength' | 'allowedSettings' | 'suggestedSettings'> & {
  name: string;
  count: number;
  isUsed: boolean;
};

export type EstimateInput = {
  model: ModelSummary;
  games: number;
  hints: HintSummary[];
  basis: DistributionBasis;
  estimate: SettingEstimate & { highProbability: number };
  notes: string;
};

function summarizeModel(model: SlotModel): ModelSummary {
  const { name, machineType, settings, settingLabels, payoutRates, gameBasis, counters } = model;
  const ceilings = model.ceilings.map(({ countUnit, limit, reward }) => ({ countUnit, limit, reward }));
  return { name, machineType, settings, settingLabels, payoutRates, gameBasis, counters, ceilings };
}

function summarizeHint({ group, option, count }: HintTally): HintSummary {
  const { meaning, strength, allowedSettings, suggestedSettings } = option;
  const isUsed = group.hasRates || allowedSettings !== undefined;
  const name = `${group.nameJa} ${option.nameJa}`;
  return { name, count, isUsed, meaning, strength, allowedSettings, suggestedSettings };
}

export function createEstimatePrompt(
  model: SlotModel,
  estimate: SettingEstimate,
  { snapshot, notes = '', lang }: EstimateRequest,
): LlmRequest<EstimateOutput> {
  const input: EstimateInput = {
    model: summarizeModel(model),
    games: snapshot.games,
    hints: listHintTallies(model, snapshot.hintCounts).map(summarizeHint),
    basis: getDistributionBasis(model, snapshot),
    estimate: { ...estimate, highProbability: getHighProbability(estimate.probs) },
    notes,
  };
  return { task: 'estimate', instructions: createInstructions(INSTRUCTIONS, lang), input, outputSchema };
}
