import {
  analyzeModel,
  type Ceiling,
  type Counter,
  type Language,
  type MachineModel,
  type PachinkoModel,
  type SlotModel,
} from '@rokuscope/shared';
import { z } from 'zod';
import type { LlmRequest } from '../../adapters/llm-client.ts';
import { createTextSchema } from '../../http/common.schemas.ts';
import { createInstructions } from '../../llm/create-instructions.ts';
import type { Explanation } from './explanations.schemas.ts';

const MAX_HINT_GROUPS = 3;

const INSTRUCTIONS = `Introduce a machine to someone who has never played it, from the facts in the input.
The app already shows how to operate this type of machine, so cover what is particular to this one.

"summary": two or three short sentences on what kind of machine it is and how often it hits.
"keyPoints": two to five short sentences that quote the numbers to watch.
"isEstimate" marks a third party's number. Do not describe ceilings, zones, reel stops or effects that are not listed.`;

const INSTRUCTIONS_BY_KIND = {
  slot: `"denominators" are x in 1/x and "payoutRates" are percentages; both align with "settings".
With "gameBasis" "normalGames", rates exclude AT and bonus games. "requiredGames" is how many games a counter alone
needs to tell the highest setting from the lowest four times in five. An "isStreaky" counter cannot.
A ceiling grants "reward" at "limit" "countUnit" without "event", or after "limit" failures of "event" for "misses".
"resetLimit" applies after a setting change. A deferred reward comes with the next hit. State a ceiling as a fact,
never as a reason to keep playing or to expect a profit.
"hints" are displays to watch; "confirmations" maps an outcome to the settings that remain nearly certain.
"playTips" gives the stop order in normal play and the symbol to aim for on the first reel.`,
  pachinko: `The denominators are per spin. "borderSpinsPer1000Yen" is the break-even spin rate at equal exchange.`,
};

const outputSchema = z.object({
  summary: createTextSchema(1, 800),
  keyPoints: z.array(createTextSchema(1, 500)).min(1).max(8),
});

type CounterSummary = Pick<Counter, 'labelJa' | 'denominators' | 'isEstimate' | 'isStreaky'> & {
  medalPayout?: number;
  requiredGames?: number;
};

type SlotSummary = Pick<
  SlotModel,
  'settings' | 'settingLabels' | 'payoutRates' | 'gameBasis' | 'playTips'
> & {
  counters: CounterSummary[];
  ceilings: Omit<Ceiling, 'id' | 'sourceCount'>[];
  hints: { nameJa: string; confirmations: Record<string, number[] | undefined> }[];
};

export type ExplainInput = Pick<MachineModel, 'name' | 'nameEn' | 'machineType'> &
  ({ slot: SlotSummary } | Pick<PachinkoModel, 'pachinko'>);

function summarizeHints({ hintGroups }: SlotModel): SlotSummary['hints'] {
  return hintGroups.slice(0, MAX_HINT_GROUPS).map(({ nameJa, options }) => ({
    nameJa,
    confirmations: Object.fromEntries(
      options
        .filter(({ meaning, isPresumed }) => meaning === 'confirms' && !isPresumed)
        .map((option) => [option.nameJa, option.allowedSettings]),
    ),
  }));
}

function summarizeSlot(model: SlotModel): SlotSummary {
  const { settings, settingLabels, payoutRates, gameBasis, playTips } = model;
  const { rankedCounters } = analyzeModel(model);
  const counters = model.counters.map(({ key, labelJa, denominators, isEstimate, isStreaky }) => ({
    labelJa,
    denominators,
    isEstimate,
    isStreaky,
    medalPayout: model.medalPayouts?.[key],
    requiredGames: rankedCounters.find(({ counter }) => counter.key === key)?.requiredGames,
  }));
  const ceilings = model.ceilings.map(({ id: _id, sourceCount: _sourceCount, ...ceiling }) => ceiling);
  return {
    settings,
    settingLabels,
    payoutRates,
    gameBasis,
    counters,
    ceilings,
    hints: summarizeHints(model),
    playTips,
  };
}

export function createExplainPrompt(model: MachineModel, language: Language): LlmRequest<Explanation> {
  const { name, nameEn, machineType } = model;
  const details = model.kind === 'slot' ? { slot: summarizeSlot(model) } : { pachinko: model.pachinko };
  const input: ExplainInput = { name, nameEn, machineType, ...details };
  const instructions = createInstructions(`${INSTRUCTIONS}\n\n${INSTRUCTIONS_BY_KIND[model.kind]}`, language);
  return { task: 'explain', instructions, input, outputSchema };
}
