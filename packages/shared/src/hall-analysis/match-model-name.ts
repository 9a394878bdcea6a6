import type { MachineModel, SlotModel } from '../models/machine-model.ts';
import { normalizeSearchText } from '../text/normalize-search-text.ts';

// The patterns apply to normalised text, which is in lower case and hiragana.
const PREFIX_PATTERN = /^(すますろ|ぱちすろ|すろっと|すまーと沖すろ|aslot\+|slot|lb|l|s)+/;
const SUFFIX_PATTERN = /(kt|(25|30)φ?)$/;

export type ModelMatcher = (name: string) => SlotModel | undefined;

/** Null marks a key that several models share. */
type ModelIndex = Map<string, SlotModel | null>;

export function normalizeModelName(name: string): string {
  return normalizeSearchText(name).replace(/[!?.()]/g, '');
}

function removeAffixes(normalizedName: string): string {
  return normalizedName.replace(PREFIX_PATTERN, '').replace(SUFFIX_PATTERN, '');
}

function indexModel(index: ModelIndex, model: SlotModel, keys: string[]): void {
  for (const key of new Set(keys)) {
    if (key !== '') index.set(key, index.has(key) ? null : model);
  }
}

/**
 * Returns a function that finds the slot with a given name or alias, ignoring width, case, cabinet prefixes and
 * suffixes. It never matches a substring, or an alias that several models share.
 */
export function createModelMatcher(models: MachineModel[]): ModelMatcher {
  const byFullName: ModelIndex = new Map();
  const byBaseName: ModelIndex = new Map();
  for (const model of models) {
    if (model.kind !== 'slot') continue;
    const names = [model.name, model.nameEn, ...model.aliases].map(normalizeModelName);
    indexModel(byFullName, model, names);
    indexModel(byBaseName, model, names.map(removeAffixes));
  }
  return (name) => {
    const normalizedName = normalizeModelName(name);
    return byFullName.get(normalizedName) ?? byBaseName.get(removeAffixes(normalizedName)) ?? undefined;
  };
}
