import { getModelDayRow, type DayTotals, type HallRow } from '@rokuscope/shared';
import type { UnitIdentity } from './history-day';

/** Returns each unit number of `days` with its latest model, in ascending order. `days` is newest first. */
export function listUnits(days: DayTotals[]): UnitIdentity[] {
  const unitsByNumber = new Map<number, UnitIdentity>();
  for (const { modelKey, modelId, modelName, units } of days.flatMap(({ models }) => models)) {
    for (const unit of units) {
      if (!unitsByNumber.has(unit)) unitsByNumber.set(unit, { unit, modelKey, modelId, modelName });
    }
  }
  return [...unitsByNumber.values()].sort((left, right) => left.unit - right.unit);
}

/** Returns undefined when `day` lacks the unit, or had another model under its number. */
export function findUnitRow(day: DayTotals, { unit, modelKey }: UnitIdentity): HallRow | undefined {
  const model = day.models.find((candidate) => candidate.modelKey === modelKey);
  const index = model?.units.indexOf(unit) ?? -1;
  return model && index >= 0 ? getModelDayRow(model, index) : undefined;
}
