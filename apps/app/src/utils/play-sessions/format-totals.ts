import type { BonusCounts, Counter, Language } from '@rokuscope/shared';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatGames } from '@/utils/format-number';

/** Formats as "4,120G BIG 17 REG 16", with the labels of `counters`. */
export function formatTotals(totals: BonusCounts, counters: Counter[], language: Language): string {
  const bonusTexts = counters.flatMap((counter) =>
    counter.role === 'koyaku' ? [] : `${getCatalogLabel(counter, language)} ${totals[counter.role]}`,
  );
  return [formatGames(totals.games), ...bonusTexts].join(' ');
}
