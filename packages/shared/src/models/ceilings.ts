export const CEILING_COUNT_UNITS = [
  'games',
  'displayedGames',
  'points',
  'cycles',
  'misses',
  'koyaku',
] as const;
export const CEILING_EVENTS = [
  'normalPlay',
  'at',
  'bonus',
  'big',
  'reg',
  'cz',
  'bonusOrAt',
  'bonusOrCz',
] as const;
export const CEILING_REWARDS = ['at', 'bonus', 'big', 'cz', 'winningCz', 'bonusOrAt', 'czOrAt'] as const;

export type CeilingCountUnit = (typeof CEILING_COUNT_UNITS)[number];
export type CeilingEvent = (typeof CEILING_EVENTS)[number];
export type CeilingReward = (typeof CEILING_REWARDS)[number];

export type Ceiling = {
  id: string;
  countUnit: CeilingCountUnit;
  /** The machine's own name for the unit. */
  countUnitLabelJa?: string;
  /** What restarts the count, or `normalPlay` when sources do not say. For `misses`, what failed. */
  event: CeilingEvent;
  /** The maximum over all modes. For `misses`, the attempt after this many succeeds. */
  limit: number;
  /** The maximum after a setting change. */
  resetLimit?: number;
  /** The maximum after a REG. */
  afterRegLimit?: number;
  /** The reward can start a few games after the limit. */
  hasPlusAlpha: boolean;
  /** The least reward. */
  reward: CeilingReward;
  /** The reward applies to the next CZ or bonus. */
  isRewardDeferred: boolean;
  /** Sources behind the least supported number. */
  sourceCount: number;
};
