import { normalizeSearchText, splitSearchTerms } from '../text/normalize-search-text.ts';
import type { MachineModel } from './machine-model.ts';

/** Normalisation dominates a search, which runs on every keystroke. Catalogue entries are never mutated. */
const namesByModel = new WeakMap<MachineModel, string[]>();

/** Returns the normalised names that can identify `model`, which excludes its `searchAliases`. */
export function getModelSearchNames(model: MachineModel): string[] {
  return [model.name, model.nameEn, ...model.aliases].map(normalizeSearchText);
}

function getAllNames(model: MachineModel): string[] {
  let names = namesByModel.get(model);
  if (!names) {
    names = [...getModelSearchNames(model), ...(model.searchAliases ?? []).map(normalizeSearchText)];
    namesByModel.set(model, names);
  }
  return names;
}

/** Returns the models whose names contain every term of `query`: exact matches first, then in input order. */
export function searchModels<Model extends MachineModel>(models: Model[], query: string): Model[] {
  const terms = splitSearchTerms(query);
  const exactMatches: Model[] = [];
  const partialMatches: Model[] = [];
  for (const model of models) {
    const names = getAllNames(model);
    if (names.includes(terms.join(''))) exactMatches.push(model);
    else if (terms.every((term) => names.some((name) => name.includes(term)))) partialMatches.push(model);
  }
  return [...exactMatches, ...partialMatches];
}
