import type { Ceiling } from './ceilings.ts';
import type { HintGroup } from './hint-groups.ts';
import type { PlayTips } from './play-tips.ts';

export const COUNTER_ROLES = ['big', 'reg', 'koyaku'] as const;
export const GAME_BASES = ['totalGames', 'normalGames'] as const;

export type Counter = {
  key: string;
  labelJa: string;
  /** The play session field that holds the count. */
  role: (typeof COUNTER_ROLES)[number];
  /** x in the rate 1/x, aligned with the model's `settings`. */
  denominators: number[];
  /** `denominators` is a third-party measurement, not the maker's. */
  isEstimate?: boolean;
  /** Key of the counter whose events include this counter's. */
  subsetOf?: string;
  /** Key of a counter that largely measures the same events. */
  correlatedWith?: string;
  /** The event occurs only during a BIG, which has this many games. */
  trialsPerBig?: number;
  /** Hits come in streaks, so a binomial likelihood is overconfident. */
  isStreaky?: boolean;
};

type ModelIdentity = {
  id: string;
  name: string;
  nameEn: string;
  /** For headers and rows. Absent when the full name is short enough. */
  shortName?: string;
  shortNameEn?: string;
  /** Kana search terms for the parts of the names that are written in kanji or Latin letters. */
  readings?: string[];
  aliases: string[];
  /** Korean and Chinese search terms. Many name a whole series, so they never identify a model. */
  searchAliases?: string[];
  maker: string | null;
  machineType: string;
  releaseDate: string | null;
  /** Units in the sample of halls described in docs/models.md; 0 for pachinko. */
  installedUnitCount: number;
};

export type SlotModel = ModelIdentity & {
  kind: 'slot';
  /** The settings that exist, ascending. */
  settings: number[];
  settingLabels?: Record<string, string>;
  /** Percentages, aligned with `settings`. */
  payoutRates: number[];
  gameBasis: (typeof GAME_BASES)[number];
  counters: Counter[];
  hintGroups: HintGroup[];
  ceilings: Ceiling[];
  playTips?: PlayTips;
  /** True when a hall's data counter counts other events as BB and RB than the `big` and `reg` counters do. */
  hasHallCounterMismatch?: boolean;
  medalPayouts?: Record<string, number>;
};

export type PachinkoModel = ModelIdentity & {
  kind: 'pachinko';
  pachinko: {
    jackpotDenominator: number;
    rushJackpotDenominator: number | null;
    rushEntryPercent: number;
    rushContinuationPercent: number;
    stSpinCount: number | null;
    /** The break-even spin rate at equal exchange. */
    borderSpinsPer1000Yen?: number;
    /** `borderSpinsPer1000Yen` is a third party's value. */
    isEstimate?: boolean;
  };
};

export type MachineModel = SlotModel | PachinkoModel;

/** True for "A" and its hybrids, such as "A+RT". */
export function isAType({ machineType }: MachineModel): boolean {
  return machineType === 'A' || machineType.startsWith('A+');
}

/** True for a machine that holds its medals or balls as a number instead of dispensing them. */
export function isSmartMachine({ machineType, name }: MachineModel): boolean {
  // The `machineType` of a smart A-type does not start with 'smart', so the prefix of `name` is checked too.
  return machineType.startsWith('smart') || /^(スマスロ|L)/.test(name);
}

export function getCounter(counters: Counter[], key: string): Counter {
  const counter = counters.find((candidate) => candidate.key === key);
  if (!counter) throw new RangeError(`counter key (${key}) is unknown`);
  return counter;
}

export function getSubsetCounters(counters: Counter[], parentKey: string): Counter[] {
  return counters.filter((counter) => counter.subsetOf === parentKey);
}

export function getSettingLabel(model: SlotModel, setting: number): string {
  return model.settingLabels?.[setting] ?? String(setting);
}
