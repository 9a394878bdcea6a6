import { normalizeSearchText, splitSearchTerms } from '../text/normalize-search-text.ts';
import type { MachineModel } from './machine-model.ts';
import { MAKERS } from './makers.ts';

type SearchKeys = { names: string[]; makerNames: string[] };

/** Caches the normalised names, because a search runs on every keystroke. Catalogue entries are never mutated. */
const keysByModel = new WeakMap<MachineModel, SearchKeys>();

function normalizeNames(names: (string | null | undefined)[]): string[] {
  return names.filter((name) => typeof name === 'string').map(normalizeSearchText);
}

/** Returns the normalised names that can identify `model`, which excludes `readings` and `searchAliases`. */
export function getModelSearchNames(model: MachineModel): string[] {
  return normalizeNames([model.name, model.nameEn, ...model.aliases]);
}

function getSearchKeys(model: MachineModel): SearchKeys {
  let keys = keysByModel.get(model);
  if (!keys) {
    const { shortName, shortNameEn, readings = [], searchAliases = [] } = model;
    const maker = MAKERS[model.maker ?? ''];
    keys = {
      names: [
        ...getModelSearchNames(model),
        ...normalizeNames([shortName, shortNameEn, ...readings, ...searchAliases]),
      ],
      makerNames: normalizeNames([model.maker, maker?.nameEn, maker?.reading]),
    };
    keysByModel.set(model, keys);
  }
  return keys;
}

function includesTerm(model: MachineModel, term: string): boolean {
  return getSearchKeys(model).names.some((name) => name.includes(term));
}

/** Returns the models whose names contain every term of `query`: exact matches first, then in input order. */
export function searchModels<Model extends MachineModel>(models: Model[], query: string): Model[] {
  const terms = splitSearchTerms(query);
  const exactMatches: Model[] = [];
  const partialMatches: Model[] = [];
  for (const model of models) {
    if (getSearchKeys(model).names.includes(terms.join(''))) exactMatches.push(model);
    else if (terms.every((term) => includesTerm(model, term))) partialMatches.push(model);
  }
  return [...exactMatches, ...partialMatches];
}

/** Returns the result of `searchModels`, then the models that match when a term may be part of the maker's name. */
export function searchModelsAndMakers<Model extends MachineModel>(models: Model[], query: string): Model[] {
  const terms = splitSearchTerms(query);
  const makerMatches = models.filter((model) =>
    terms.every(
      (term) =>
        includesTerm(model, term) || getSearchKeys(model).makerNames.some((name) => name.includes(term)),
    ),
  );
  return [...new Set([...searchModels(models, query), ...makerMatches])];
}
