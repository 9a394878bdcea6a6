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
  /** The event that restarts the count; `normalPlay` when sources name none. For `misses`, the event that failed. */
  event: CeilingEvent;
  /** The maximum count over all of the machine's modes. For `misses`, the attempt after `limit` failures succeeds. */
  limit: number;
  /** The maximum after a setting change. */
  resetLimit?: number;
  /** The maximum after a REG. */
  afterRegLimit?: number;
  /** The reward can start a few games after the limit. */
  hasPlusAlpha: boolean;
  /** The smallest reward that the ceiling guarantees. */
  reward: CeilingReward;
  /** The reward applies to the next CZ or bonus. */
  isRewardDeferred: boolean;
  /** The smallest number of sources among `limit`, `resetLimit` and `afterRegLimit`. */
  sourceCount: number;
};
