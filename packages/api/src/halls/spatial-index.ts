import { sortByDistance, type Coordinates } from '@rokuscope/shared';

/** Exceeds 3 km at every latitude of Japan. */
const CELL_DEGREES = 0.04;
const CELLS_PER_ROW = 10_000;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

function getCellIndex({ lat, lng }: Coordinates): number {
  return Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);
}

/** Finds the entries near a position without comparing all of them. */
export class SpatialIndex<Entry extends Coordinates> {
  private readonly entriesByCell = new Map<number, Set<Entry>>();

  constructor(entries: Entry[] = []) {
    for (const entry of entries) this.add(entry);
  }

  add(entry: Entry): void {
    const cellIndex = getCellIndex(entry);
    this.entriesByCell.set(cellIndex, (this.entriesByCell.get(cellIndex) ?? new Set<Entry>()).add(entry));
  }

  delete(entry: Entry): void {
    this.entriesByCell.get(getCellIndex(entry))?.delete(entry);
  }

  /** Returns the nearest first. `isMatch` must reject every entry that is more than 3 km from `target`. */
  findMatches<Target extends Coordinates>(
    target: Target,
    isMatch: (target: Target, entry: Entry) => boolean,
  ): Entry[] {
    const matches: Entry[] = [];
    for (const offset of NEIGHBOR_OFFSETS) {
      for (const entry of this.entriesByCell.get(getCellIndex(target) + offset) ?? []) {
        if (isMatch(target, entry)) matches.push(entry);
      }
    }
    return sortByDistance(matches, target);
  }
}
