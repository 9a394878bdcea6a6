import { MIN_VERDICT_GAMES } from '../estimates/verdict.ts';
import type { SlotModel } from '../models/machine-model.ts';
import type { HallRow } from './hall-rows.ts';
import { MEDALS_PER_GAME } from './play-totals.ts';

const REQUIRED_CONSTANTS = [
  'big',
  'reg',
  'grape',
  'cherry',
  'replay',
  'cherryDenominator',
  'replayDenominator',
];

/**
 * Returns x in the grape rate 1/x. The medals paid that are not due to bonuses, replays or cherries are counted as
 * grapes. Returns null when `model` lacks a payout constant, or the row lacks a count or has too few games.
 */
export function deriveGrapeDenominator(model: SlotModel, { games, diff, big, reg }: HallRow): number | null {
  const payouts = model.medalPayouts;
  if (!payouts || !REQUIRED_CONSTANTS.every((key) => key in payouts)) return null;
  if (games < MIN_VERDICT_GAMES || diff === null || big === undefined || reg === undefined) return null;

  const paidMedals = games * MEDALS_PER_GAME + diff;
  const bonusMedals = big * payouts.big + reg * payouts.reg;
  const replayMedals = (games / payouts.replayDenominator) * payouts.replay;
  const cherryMedals = (games / payouts.cherryDenominator) * payouts.cherry;
  const grapeCount = (paidMedals - bonusMedals - replayMedals - cherryMedals) / payouts.grape;
  return grapeCount >= 1 && grapeCount <= games ? games / grapeCount : null;
}
