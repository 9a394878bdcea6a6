import type { MachineModel, SlotModel } from '../models/machine-model.ts';
import { normalizeSearchText } from '../text/normalize-search-text.ts';

// The patterns apply to normalised text, which is in lower case and hiragana.
const PREFIX_PATTERN = /^(すますろ|ぱちすろ|すろっと|すまーと沖すろ|aslot\+|slot|lb|l|s)+/;
const SUFFIX_PATTERN = /(kt|(25|30)φ?)$/;

/** A nickname or reading in parentheses. Only kana match, because a year or version can identify another model. */
const NICKNAME_PATTERN = /\([ぁ-んァ-ヶー]+\)/;

const matchersByCatalog = new WeakMap<MachineModel[], ModelMatcher>();

export type ModelMatcher = (name: string) => SlotModel | undefined;

/** Null marks a key that several models share. */
type ModelIndex = Map<string, SlotModel | null>;

export function normalizeModelName(name: string): string {
  return normalizeSearchText(name).replace(/[!?.()]/g, '');
}

/**
 * Removes the prefixes, suffixes and "with" that only some sources write, and replaces the obsolete kana of
 * ヱヴァンゲリヲン.
 */
function getBaseName(normalizedName: string): string {
  return normalizedName
    .replace(PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace('with', '')
    .replaceAll('ゑ', 'え')
    .replaceAll('を', 'お');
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
function createModelMatcher(models: MachineModel[]): ModelMatcher {
  const byFullName: ModelIndex = new Map();
  const byBaseName: ModelIndex = new Map();
  for (const model of models) {
    if (model.kind !== 'slot') continue;
    const names = [model.name, model.nameEn, ...model.aliases].map(normalizeModelName);
    indexModel(byFullName, model, names);
    indexModel(byBaseName, model, names.map(getBaseName));
  }

  function findModel(name: string): SlotModel | undefined {
    const normalizedName = normalizeModelName(name);
    return byFullName.get(normalizedName) ?? byBaseName.get(getBaseName(normalizedName)) ?? undefined;
  }

  return (name) => findModel(name) ?? findModel(name.normalize('NFKC').replace(NICKNAME_PATTERN, ''));
}

/** Caches createModelMatcher, so that each `models` array is indexed once. */
export function getModelMatcher(models: MachineModel[]): ModelMatcher {
  const matchModel = matchersByCatalog.get(models) ?? createModelMatcher(models);
  matchersByCatalog.set(models, matchModel);
  return matchModel;
}
