import type { Language, MachineModel } from '@rokuscope/shared';
import { bonusLabels } from './catalog/bonus-labels';
import { hintDetailLabels } from './catalog/hint-detail-labels';
import { hintSceneLabels } from './catalog/hint-scene-labels';
import { hintSourceLabels } from './catalog/hint-source-labels';
import { koyakuLabels } from './catalog/koyaku-labels';
import type { LabelTable } from './catalog/label-table';
import { makerNames } from './catalog/maker-names';

type Labelled = { labelJa: string };

export const LABEL_TRANSLATIONS: LabelTable = {
  ...bonusLabels,
  ...koyakuLabels,
  ...hintSourceLabels,
  ...hintDetailLabels,
  ...hintSceneLabels,
};

/** Splits at the first space. A hint's label is "<source> <detail>"; a counter's has one part. */
export function splitLabel(labelJa: string): string[] {
  const index = labelJa.indexOf(' ');
  return index < 0 ? [labelJa] : [labelJa.slice(0, index), labelJa.slice(index + 1)];
}

/** A part without a translation, from a catalogue newer than the app, stays in Japanese. */
function translateLabelParts({ labelJa }: Labelled, language: Language): string[] {
  return splitLabel(labelJa).map((part) => LABEL_TRANSLATIONS[part]?.[language] ?? part);
}

/** Translates a counter's or hint's label. */
export function getCatalogLabel(entry: Labelled, language: Language): string {
  return translateLabelParts(entry, language).join(language === 'ja' ? ' ' : ' · ');
}

export function getHintLabelParts(hint: Labelled, language: Language): { source: string; detail: string } {
  const [source, detail = ''] = translateLabelParts(hint, language);
  return { source, detail };
}

export function getModelName(model: Pick<MachineModel, 'name' | 'nameEn'>, language: Language): string {
  return language === 'ja' ? model.name : model.nameEn;
}

export function getMakerName(maker: string, language: Language): string {
  return language === 'ja' ? maker : (makerNames[maker] ?? maker);
}
