import { isJuggler, type MachineModel, type SlotModel } from '@rokuscope/shared';
import { hashValue } from '@/utils/hash-value';

/** Increment this whenever the results of summarizeHallDay, fitHallDistribution or the model matcher change. */
const METHOD_VERSION = 1;

const versionsByCatalog = new WeakMap<MachineModel[], number>();

/** Serialises the fields of `model` on which a day's totals depend. */
function serializeModel(model: SlotModel): string {
  const { id, name, nameEn, aliases, machineType, gameBasis, hasHallCounterMismatch } = model;
  const rates = isJuggler(model) && [
    model.payoutRates,
    model.counters.map(({ denominators }) => denominators),
  ];
  return JSON.stringify([id, name, nameEn, aliases, machineType, gameBasis, hasHallCounterMismatch, rates]);
}

/** Returns a number that changes whenever cached day totals must be computed again. */
export function getCacheVersion(models: MachineModel[]): number {
  const version =
    versionsByCatalog.get(models) ??
    hashValue([
      METHOD_VERSION,
      models.flatMap((model) => (model.kind === 'slot' ? serializeModel(model) : [])).sort(),
    ]);
  versionsByCatalog.set(models, version);
  return version;
}
