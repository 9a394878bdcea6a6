import type { MachineModel } from '@rokuscope/shared';

const TOPICS_BY_TYPE_TERM = {
  A: 'bonus',
  AT: 'assistTime',
  RT: 'replayTime',
  BT: 'bonusTrigger',
  ST: 'specialTime',
  kakuhen: 'kakuhen',
  smart: 'smart',
} as const;

export const PLAY_STEPS = {
  slot: ['slotRent', 'slotSpin', 'slotWin', 'finish'],
  pachinko: ['pachinkoRent', 'pachinkoSpin', 'pachinkoWin', 'finish'],
} as const;

type TypeTerm = keyof typeof TOPICS_BY_TYPE_TERM;

export type BasicsTopic = (typeof TOPICS_BY_TYPE_TERM)[TypeTerm] | 'settings' | 'firstHits' | 'spinRate';

function isTypeTerm(term: string): term is TypeTerm {
  return term in TOPICS_BY_TYPE_TERM;
}

/** Each known term of `machineType`, as in "A+RT" or "smart AT", selects one topic. */
export function getBasicsTopics(model: MachineModel): BasicsTopic[] {
  const typeTopics = model.machineType
    .split(/[+ ]/)
    .filter(isTypeTerm)
    .map((term) => TOPICS_BY_TYPE_TERM[term]);
  if (model.kind === 'pachinko') return [...typeTopics, 'spinRate'];
  return model.gameBasis === 'normalGames'
    ? [...typeTopics, 'settings', 'firstHits']
    : [...typeTopics, 'settings'];
}
