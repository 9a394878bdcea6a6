import { REELS, type AimSymbol, type PlayTips, type Reel } from '@rokuscope/shared';

export type ReelSymbolName = AimSymbol | 'watermelon';

export type ReelInstruction = {
  reel: Reel;
  /** The reel's 1-based position in the stop order; undefined when that is free or unknown. */
  stopNumber: number | undefined;
  /** Undefined when unknown; `none` when the reel needs no aiming. */
  symbol: ReelSymbolName | undefined;
};

export function getFirstReel({ stopOrder }: PlayTips): Reel {
  return stopOrder === 'centerFirst' ? 'center' : 'left';
}

/** Returns the instructions for normal play, from left to right. */
export function getReelInstructions(playTips: PlayTips): ReelInstruction[] {
  const { stopOrder, aimSymbol, watermelonAimReels } = playTips;
  return REELS.map((reel, index) => {
    if (reel === getFirstReel(playTips)) return { reel, stopNumber: 1, symbol: aimSymbol };
    return {
      reel,
      stopNumber: stopOrder === 'leftCenterRight' ? index + 1 : undefined,
      symbol: watermelonAimReels && (watermelonAimReels.includes(reel) ? 'watermelon' : 'none'),
    };
  });
}
