export const MIN_PLAYED_ROWS = 3;
export const MAX_HALL_ROWS = 20_000;
export const MAX_HALL_MODELS = 1000;
export const MAX_HALL_MODEL_NAME_LENGTH = 80;
export const MAX_UNIT_NUMBER = 99_999;
export const MAX_DIFF = 100_000;
export const MAX_BONUS_COUNT = 9999;

/** One unit's counts for one day. */
export type HallRow = {
  unit: number;
  /** As the source spells it; empty when the source names no model. */
  modelName: string;
  /** 0 for an unplayed unit. */
  games: number;
  diff: number | null;
  big?: number;
  reg?: number;
};

export function isPlayed({ games }: Pick<HallRow, 'games'>): boolean {
  return games > 0;
}
