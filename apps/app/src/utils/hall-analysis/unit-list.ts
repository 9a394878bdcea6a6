import {
  getHighProbability,
  normalizeSearchText,
  searchModels,
  type MachineModel,
  type UnitStatistics,
} from '@rokuscope/shared';

const UNIT_ORDERS = ['unit', 'diff', 'games', 'highProbability'] as const;

export type UnitOrder = (typeof UNIT_ORDERS)[number];

/** Units are sorted by descending key, with null last. */
const SORT_KEYS: Record<UnitOrder, (unit: UnitStatistics) => number | null> = {
  unit: ({ unit }) => -unit,
  diff: ({ diff }) => diff,
  games: ({ games }) => games,
  highProbability: ({ probs }) => probs && getHighProbability(probs),
};

/** Returns the orders for which some unit has a value. */
export function listUnitOrders(units: UnitStatistics[]): UnitOrder[] {
  return UNIT_ORDERS.filter((order) => units.some((unit) => SORT_KEYS[order](unit) !== null));
}

export function sortUnits(units: UnitStatistics[], order: UnitOrder): UnitStatistics[] {
  const getKey = (unit: UnitStatistics): number => SORT_KEYS[order](unit) ?? Number.MIN_SAFE_INTEGER;
  return [...units].sort((left, right) => getKey(right) - getKey(left));
}

/** A `query` of digits matches the start of a unit number. Any other matches a model's name or nickname. */
export function searchUnits(
  units: UnitStatistics[],
  query: string,
  models: MachineModel[],
): UnitStatistics[] {
  const text = normalizeSearchText(query);
  if (/^\d*$/.test(text)) return units.filter(({ unit }) => String(unit).startsWith(text.replace(/^0+/, '')));

  const modelIds = new Set<string | null>(searchModels(models, query).map(({ id }) => id));
  const names = [...new Set(units.map(({ modelName }) => modelName))];
  const matchingNames = new Set(names.filter((name) => normalizeSearchText(name).includes(text)));
  return units.filter(({ modelId, modelName }) => modelIds.has(modelId) || matchingNames.has(modelName));
}
