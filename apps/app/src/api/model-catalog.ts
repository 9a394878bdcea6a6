import { BUNDLED_CATALOG_VERSION, removeUnknownItems, type MachineModel } from '@rokuscope/shared';
import { hashKey } from '@tanstack/react-query';
import { getCatalogVersion, listModels } from './generated/client';

/** The models in which the server's catalogue differs from the bundled one. Only this is stored on the device. */
export type CatalogUpdate = { version: string; changedModels: MachineModel[] };

type Catalog = { models: MachineModel[]; modelsById: Map<string, MachineModel> };

const EMPTY_UPDATE: CatalogUpdate = { version: BUNDLED_CATALOG_VERSION, changedModels: [] };

const catalogsByUpdate = new WeakMap<CatalogUpdate, Catalog>();

/** Returns the bundled catalogue with `update` applied. The same `update` object always returns the same object. */
export function getCatalog(update: CatalogUpdate = EMPTY_UPDATE): Catalog {
  let catalog = catalogsByUpdate.get(update);
  if (!catalog) {
    // Unlike an import, require evaluates the data on first use instead of at launch.
    const bundledModels: MachineModel[] = require('@rokuscope/shared/data/models.json');
    const modelsById = new Map([...bundledModels, ...update.changedModels].map((model) => [model.id, model]));
    catalog = { models: [...modelsById.values()], modelsById };
    catalogsByUpdate.set(update, catalog);
  }
  return catalog;
}

/** Downloads the catalogue only when its version is neither the bundled one nor that of `currentUpdate`. */
export async function fetchCatalogUpdate(
  currentUpdate: CatalogUpdate = EMPTY_UPDATE,
): Promise<CatalogUpdate> {
  const { version } = await getCatalogVersion();
  if (version === null || version === currentUpdate.version) return currentUpdate;
  if (version === BUNDLED_CATALOG_VERSION) return EMPTY_UPDATE;

  const { items } = await listModels();
  const { modelsById } = getCatalog();
  const changedModels = removeUnknownItems(items).filter(
    (model) => hashKey([model]) !== hashKey([modelsById.get(model.id)]),
  );
  return { version, changedModels };
}
