import type { Language, MachineModel } from '@rokuscope/shared';
import { counterLabels } from './counter-labels';

/** Translates a counter's or hint's label. A label without a translation stays in Japanese. */
export function getCatalogLabel({ labelJa }: { labelJa: string }, language: Language): string {
  return counterLabels[labelJa]?.[language] ?? labelJa;
}

export function getModelName(model: Pick<MachineModel, 'name' | 'nameEn'>, language: Language): string {
  return language === 'ja' ? model.name : model.nameEn;
}
