import type { UnitStatistics } from '@rokuscope/shared';

export const GRID_COLUMN_COUNT = 5;

export type UnitGridRow = { units: UnitStatistics[]; isFirstOfModel: boolean };

function getModelKey({ modelId, modelName }: UnitStatistics): string {
  return modelId ?? modelName;
}

/** Keeps the order of `units`, and starts a row wherever the model changes. */
export function createGridRows(units: UnitStatistics[]): UnitGridRow[] {
  const rows: UnitGridRow[] = [];
  units.forEach((unit, index) => {
    const isFirstOfModel = index === 0 || getModelKey(unit) !== getModelKey(units[index - 1]);
    if (isFirstOfModel || rows[rows.length - 1].units.length === GRID_COLUMN_COUNT) {
      rows.push({ units: [], isFirstOfModel });
    }
    rows[rows.length - 1].units.push(unit);
  });
  return rows;
}
