import type { TableLine } from './split-lines';

/** A line above unit rows that is not in the catalogue, and so may be an unlisted model or stray text. */
export type HeadingChoice = { name: string; isModel: boolean };

export type Heading = { line: TableLine; name: string; isAboveTable: boolean };

export type HeadingOptions = {
  /** Recognises the catalogue's names. */
  isModelName?: (text: string) => boolean;
  /** The player's corrections. */
  headingChoices?: HeadingChoice[];
};

const PAGE_TEXT_PATTERN = /^[※*-]|データ|一覧|スポンサー|広告|ランキング|ページ|戻る/;

/**
 * Only this many headings directly above a row can name its model, so the player is not asked about a page's menu.
 */
const MAX_CANDIDATE_COUNT = 3;

/**
 * Selects the model among the `headings` between two unit rows; undefined keeps the previous model. `choices` lists
 * the decisions that the catalogue could not make, for the player to confirm.
 */
export function selectModelHeading(
  headings: Heading[],
  { isModelName, headingChoices = [] }: HeadingOptions,
): { heading: Heading | undefined; choices: HeadingChoice[] } {
  const listedIndex = headings.findLastIndex(({ name }) => isModelName?.(name));
  const candidates = headings.slice(listedIndex + 1).filter(({ isAboveTable }) => !isAboveTable);
  const choices: HeadingChoice[] = [];
  for (const heading of candidates.slice(-MAX_CANDIDATE_COUNT).reverse()) {
    const { name } = heading;
    const isModelByDefault = listedIndex < 0 && !PAGE_TEXT_PATTERN.test(name);
    const isModel = headingChoices.find((choice) => choice.name === name)?.isModel ?? isModelByDefault;
    choices.push({ name, isModel });
    if (isModel) return { heading, choices };
  }
  return { heading: headings[listedIndex], choices };
}
