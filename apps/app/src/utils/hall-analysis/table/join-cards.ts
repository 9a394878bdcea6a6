import { isName, isNumeric } from './cells';
import { readHeader } from './columns';
import type { TableLine } from './split-lines';

const UNIT_LABEL = 'unit';
const UNIT_LINE_PATTERN = /^(?:台番号?[ :]*)?(\S+)$/;
const PAIR_PATTERN = /^([^\s:]+)[ :]+(\S+)$/;

type Card = { unit: string; lines: TableLine[]; labels: string[]; values: string[] };

/** Returns '' for a line with too many cells to belong to a card. */
function getCardText({ cells }: TableLine): string {
  return cells.length <= 2 ? cells.join(' ').trim() : '';
}

function convertCard({ unit, lines, labels, values }: Card): TableLine[] {
  const headerCells = [UNIT_LABEL, ...labels];
  if (!readHeader(headerCells)) return lines;
  return [headerCells, [unit, ...values]].map((cells) => ({ ...lines[0], cells, isSpaceSeparated: false }));
}

/** Replaces each card, which is a unit number followed by "label value" lines, with a header and a row. */
export function* joinCards(lines: Iterable<TableLine>): Generator<TableLine> {
  let card: Card | undefined;
  for (const line of lines) {
    const text = getCardText(line);
    const unit = UNIT_LINE_PATTERN.exec(text)?.[1];
    const isUnitLine = unit !== undefined && isNumeric(unit);
    const pair = isUnitLine ? null : PAIR_PATTERN.exec(text);
    if (card && pair && isName(pair[1]) && !isName(pair[2])) {
      card.lines.push(line);
      card.labels.push(pair[1]);
      card.values.push(pair[2]);
      continue;
    }
    if (card) yield* convertCard(card);
    card = isUnitLine ? { unit, lines: [line], labels: [], values: [] } : undefined;
    if (!card) yield line;
  }
  if (card) yield* convertCard(card);
}
