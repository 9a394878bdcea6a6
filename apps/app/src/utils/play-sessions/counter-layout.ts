import type { Counter, SlotModel } from '@rokuscope/shared';
import { getHitTypes, hasHitLog } from './entries/hit-types';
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

/** A koyaku with a larger denominator is never the primary counter, which has the large tile. */
const MAX_PRIMARY_DENOMINATOR = 200;

/** `logged` counters derive from the hit log; the others are tapped. */
export type CounterLayout = {
  logged: Counter[];
  bonuses: Counter[];
  secondary: Counter[];
  primary: Counter | undefined;
};

/**
 * `primary` is the koyaku with the smallest denominator, excluding those counted during BIG. A custom counter has
 * no denominator and sorts at MAX_PRIMARY_DENOMINATOR.
 */
export function getCounterLayout(counters: Counter[], model: SlotModel | undefined): CounterLayout {
  const logged = model && hasHitLog(model) ? getHitTypes(model).flatMap(({ counter }) => counter ?? []) : [];
  const tapped = counters.filter((counter) => !logged.includes(counter));
  const getDenominator = ({ denominators }: Counter): number => denominators[0] ?? MAX_PRIMARY_DENOMINATOR;
  const koyaku = tapped
    .filter(({ role }) => role === 'koyaku')
    .sort((left, right) => getDenominator(left) - getDenominator(right));
  const primary = koyaku.find(
    (counter) => !counter.trialsPerBig && getDenominator(counter) <= MAX_PRIMARY_DENOMINATOR,
  );
  return {
    logged,
    bonuses: tapped.filter(({ role }) => role !== 'koyaku'),
    secondary: koyaku.filter((counter) => counter !== primary),
    primary,
  };
}
