import { analyzeModel, type Language, type MachineModel, type ModelAnalysis } from '@rokuscope/shared';
import { z } from 'zod';
import type { LlmRequest } from '../../adapters/llm-client.ts';
import { createTextSchema } from '../../http/common.schemas.ts';
import { createInstructions } from '../../llm/create-instructions.ts';
import type { Explanation } from './explanations.schemas.ts';

const INSTRUCTIONS = `Introduce a machine to someone who has never played it. "model" is its catalogue entry.
The app already shows how to operate this type of machine, so cover what is particular to this one.

For a slot, "denominators" are x in 1/x and "payoutRates" are percentages; both align with "settings".
"isEstimate" marks a third party's figure. "settingHints" list the settings that remain possible after a hint.
With "gameBasis" "normalGames", rates exclude AT and bonus games.
"analysis.rankedCounters" is ordered best first. "requiredGames" is how many games that counter alone needs to
tell the highest setting from the lowest four times in five.
For a pachinko machine, "analysis" is null and the denominators are per spin.

"summary": two or three short sentences on what kind of machine it is and how often it hits.
"keyPoints": two to five short sentences that quote the figures to watch.
Do not describe ceilings, zones, reel stops or effects that the entry does not list.`;

const outputSchema = z.object({
  summary: createTextSchema(1, 800),
  keyPoints: z.array(createTextSchema(1, 500)).min(1).max(8),
});

export type ExplainInput = { model: MachineModel; analysis: ModelAnalysis | null };

export function createExplainPrompt(model: MachineModel, language: Language): LlmRequest<Explanation> {
  const input: ExplainInput = { model, analysis: model.kind === 'slot' ? analyzeModel(model) : null };
  return { task: 'explain', instructions: createInstructions(INSTRUCTIONS, language), input, outputSchema };
}
