import type { Language } from '@rokuscope/shared';
import { bonusLabels } from './bonus-labels';
import { hintGroupLabels } from './hint-group-labels';
import { hintOptionLabels } from './hint-option-labels';
import { koyakuLabels } from './koyaku-labels';
import { suffixLabels } from './suffix-labels';

const LABELS = new Map(
  Object.entries({ ...bonusLabels, ...koyakuLabels, ...hintGroupLabels, ...hintOptionLabels }),
);

/** Translates the common words of a catalogue label. A proper name stays as the machine prints it. */
export function translateLabel(labelJa: string, language: Language): string {
  const translation = LABELS.get(labelJa)?.[language];
  if (translation !== undefined || language === 'ja') return translation ?? labelJa;

  const [, name, qualifier] = /^(.+)（(.+)）$/.exec(labelJa) ?? [];
  if (qualifier) return `${translateLabel(name, language)} (${translateLabel(qualifier, language)})`;

  for (const [suffix, templates] of Object.entries(suffixLabels)) {
    if (templates && labelJa.endsWith(suffix) && labelJa !== suffix) {
      const prefix = translateLabel(labelJa.slice(0, -suffix.length), language);
      return templates[language].replace('{{name}}', () => prefix);
    }
  }
  return labelJa;
}
