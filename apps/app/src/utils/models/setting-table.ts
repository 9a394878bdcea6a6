import { sumValues, type Counter, type Language, type SlotModel } from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatPayoutRate, formatPreciseRate } from '@/utils/format-number';

/** `values` is aligned with the model's `settings`. */
export type SettingColumn = { label: string; values: string[]; isEstimate?: boolean };

function createCounterColumn(counter: Counter, language: Language): SettingColumn {
  return {
    label: getCatalogLabel(counter, language),
    values: counter.denominators.map(formatPreciseRate),
    isEstimate: counter.isEstimate,
  };
}

export function getBonusColumns(model: SlotModel, t: TFunction, language: Language): SettingColumn[] {
  const bonuses = model.counters.filter(({ role }) => role !== 'koyaku');
  const columns = bonuses.map((counter) => createCounterColumn(counter, language));
  if (bonuses.length > 1) {
    const values = model.settings.map((_, settingIndex) =>
      formatPreciseRate(1 / sumValues(bonuses.map(({ denominators }) => 1 / denominators[settingIndex]))),
    );
    columns.push({ label: t('models.combinedRate'), values });
  }
  return [...columns, { label: t('models.payoutRate'), values: model.payoutRates.map(formatPayoutRate) }];
}

export function getKoyakuColumns(model: SlotModel, language: Language): SettingColumn[] {
  return model.counters
    .filter(({ role }) => role === 'koyaku')
    .map((counter) => createCounterColumn(counter, language));
}

/** Splits `columns` evenly into the fewest tables whose rows fit in `maxRowLength` monospace characters. */
export function splitColumns(columns: SettingColumn[], maxRowLength: number): SettingColumn[][] {
  const columnLength = 1 + Math.max(...columns.flatMap(({ values }) => values.map(({ length }) => length)));
  const maxColumnCount = Math.max(1, Math.floor(maxRowLength / columnLength));
  const tableCount = Math.ceil(columns.length / maxColumnCount);
  const columnCount = Math.ceil(columns.length / tableCount);
  return Array.from({ length: tableCount }, (_, index) =>
    columns.slice(index * columnCount, (index + 1) * columnCount),
  );
}
