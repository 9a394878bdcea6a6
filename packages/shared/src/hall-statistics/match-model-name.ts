import type { MachineModel, SlotModel } from '../catalog/machine-model.ts';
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

function getBaseName(name: string): string {
  return normalizeModelName(name).replace(PREFIX_PATTERN, '').replace(SUFFIX_PATTERN, '');
}

function indexModels(models: SlotModel[], getKey: (name: string) => string): ModelIndex {
  const index: ModelIndex = new Map();
  for (const model of models) {
    for (const key of new Set([model.name, model.nameEn, ...model.aliases].map(getKey))) {
      if (key !== '') index.set(key, index.has(key) ? null : model);
    }
  }
  return index;
}

/**
 * Returns a function that finds the slot with a given name or alias, ignoring width, case, cabinet prefixes and
 * suffixes. It never matches a substring, or an alias that several models share.
 */
export function createModelMatcher(models: MachineModel[]): ModelMatcher {
  const slotModels = models.filter((model) => model.kind === 'slot');
  const byFullName = indexModels(slotModels, normalizeModelName);
  const byBaseName = indexModels(slotModels, getBaseName);
  return (name) => byFullName.get(normalizeModelName(name)) ?? byBaseName.get(getBaseName(name)) ?? undefined;
}
