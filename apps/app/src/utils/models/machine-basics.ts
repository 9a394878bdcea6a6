import { isSmartMachine, type MachineModel } from '@rokuscope/shared';

const TOPICS_BY_TYPE_TERM = {
  A: 'bonus',
  AT: 'assistTime',
  RT: 'replayTime',
  BT: 'bonusTrigger',
  ST: 'specialTime',
  kakuhen: 'kakuhen',
} as const;

const PLAY_STEPS = {
  slot: ['slotRent', 'slotSpin', 'slotWin', 'finish'],
  pachinko: ['pachinkoRent', 'pachinkoSpin', 'pachinkoWin', 'finish'],
} as const;

const SMART_PLAY_STEPS = {
  slot: ['smartRent', 'slotSpin', 'slotWin', 'smartFinish'],
  pachinko: ['smartRent', 'pachinkoSpin', 'pachinkoWin', 'smartFinish'],
} as const;

type PlayStep = (typeof PLAY_STEPS | typeof SMART_PLAY_STEPS)[MachineModel['kind']][number];

type TypeTerm = keyof typeof TOPICS_BY_TYPE_TERM;

export type BasicsTopic =
  (typeof TOPICS_BY_TYPE_TERM)[TypeTerm] | 'smart' | 'settings' | 'firstHits' | 'spinRate';

function isTypeTerm(term: string): term is TypeTerm {
  return term in TOPICS_BY_TYPE_TERM;
}

export function getPlaySteps(model: MachineModel): readonly PlayStep[] {
  return (isSmartMachine(model) ? SMART_PLAY_STEPS : PLAY_STEPS)[model.kind];
}

/** Each known term of `machineType`, as in "A+RT", selects one topic. */
export function getBasicsTopics(model: MachineModel): BasicsTopic[] {
  const typeTopics: BasicsTopic[] = model.machineType
    .split(/[+ ]/)
    .filter(isTypeTerm)
    .map((term) => TOPICS_BY_TYPE_TERM[term]);
  if (isSmartMachine(model)) typeTopics.unshift('smart');
  if (model.kind === 'pachinko') return [...typeTopics, 'spinRate'];
  return model.gameBasis === 'normalGames'
    ? [...typeTopics, 'settings', 'firstHits']
    : [...typeTopics, 'settings'];
}
