import type { Counter, SlotModel } from '@rokuscope/shared';
import type { MachineKind } from './play-session';

const BIG_COUNTER: Counter = { key: 'big', labelJa: 'BIG', role: 'big', denominators: [] };
const REG_COUNTER: Counter = { key: 'reg', labelJa: 'REG', role: 'reg', denominators: [] };

const GENERIC_COUNTERS: Record<MachineKind, Counter[]> = {
  slot: [BIG_COUNTER, REG_COUNTER],
  pachinko: [
    { ...BIG_COUNTER, labelJa: '大当り' },
    { ...REG_COUNTER, labelJa: 'RUSH' },
  ],
};

/** `model` is undefined for a pachinko or unlisted machine. */
export function getSessionCounters(machineKind: MachineKind, model: SlotModel | undefined): Counter[] {
  return model?.counters ?? GENERIC_COUNTERS[machineKind];
}

export type CounterLayout = { bonuses: Counter[]; secondary: Counter[]; primary: Counter };

/** The primary counter is the most frequent one in ordinary games. */
export function getCounterLayout(counters: Counter[]): CounterLayout {
  const primary = counters
    .filter((counter) => counter.trialsPerBig === undefined)
    .reduce((best, counter) => (counter.denominators[0] < best.denominators[0] ? counter : best));
  const others = counters.filter((counter) => counter !== primary);
  return {
    bonuses: others.filter(({ role }) => role !== 'koyaku'),
    secondary: others.filter(({ role }) => role === 'koyaku'),
    primary,
  };
}
