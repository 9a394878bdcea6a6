export const HINT_KINDS = ['trophy', 'medalCount', 'endScreen', 'voice', 'ending', 'lamp', 'other'] as const;
export const HINT_MEANINGS = [
  'default',
  'confirms',
  'suggestsOdd',
  'suggestsEven',
  'suggestsHigh',
  'suggestsOddAndHigh',
  'suggestsEvenAndHigh',
  'suggestsSettings',
] as const;
export const HINT_STRENGTHS = ['weak', 'medium', 'strong'] as const;

export type HintKind = (typeof HINT_KINDS)[number];
export type HintMeaning = (typeof HINT_MEANINGS)[number];
export type HintStrength = (typeof HINT_STRENGTHS)[number];

export type HintOption = {
  /** Unique within the group. */
  id: string;
  nameJa: string;
  /** Absent when only `probabilities` are known. */
  meaning?: HintMeaning;
  strength?: HintStrength;
  /** Set when `meaning` is 'confirms': the settings that remain possible. */
  allowedSettings?: number[];
  /** The confirmation has one source, or a source calls it presumed. */
  isPresumed?: boolean;
  /** Set when `meaning` is 'suggestsSettings'. It excludes no setting. */
  suggestedSettings?: number[];
  /** Aligned with the model's `settings`, and conditional on one of the group's options occurring. */
  probabilities?: number[];
  /** The id of this hint in version 1 records. */
  settingHintId?: string;
};

export type HintGroup = {
  id: string;
  kind: HintKind;
  nameJa: string;
  options: HintOption[];
  /** Every option has `probabilities`. */
  hasRates: boolean;
  /** True when the sources copied `probabilities` from an earlier model of the series. */
  isEstimate?: boolean;
};
