export const STOP_ORDERS = ['leftFirst', 'leftCenterRight', 'leftOrCenterFirst', 'centerFirst'] as const;
export const REELS = ['left', 'center', 'right'] as const;
export const AIM_SYMBOLS = [
  'none',
  'bar',
  'blackBar',
  'whiteBar',
  'blueBar',
  'red7',
  'white7',
  'blue7',
] as const;

export type StopOrder = (typeof STOP_ORDERS)[number];
export type Reel = (typeof REELS)[number];
export type AimSymbol = (typeof AIM_SYMBOLS)[number];

/** An absent field is unknown. */
export type PlayTips = {
  stopOrder?: StopOrder;
  /** True when an order other than `stopOrder` is, or may be, penalised. */
  hasOrderPenalty?: boolean;
  /** The symbol to aim for on the first reel. */
  aimSymbol?: AimSymbol;
  /** The other reels that need aiming when a watermelon stops on the first. */
  watermelonAimReels?: Reel[];
  /** The machine's own name for its watermelon symbol. */
  watermelonLabelJa?: string;
  /** Aiming raises the bonus payout. */
  hasBonusTechnique?: boolean;
  /** The symbol to stop on the left reel's middle row, before aiming for watermelon, to see the side lamp. */
  sideLampAimSymbol?: AimSymbol;
};
