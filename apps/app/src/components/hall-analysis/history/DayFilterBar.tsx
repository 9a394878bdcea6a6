import { MAX_FORECAST_DAYS } from '@rokuscope/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, OptionSheet } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/utils/calendar';
import { shiftDate } from '@/utils/hall-analysis/history/coming-dates';
import type { DayFilter } from '@/utils/hall-analysis/history/history-day';

export const DEFAULT_DAY_FILTER: DayFilter = { dayCount: MAX_FORECAST_DAYS, digit: null, weekday: null };

const FIELDS = ['digit', 'weekday', 'dayCount'] as const;
const DAY_COUNTS = [7, 14, 30, MAX_FORECAST_DAYS];

/** Any Sunday; the weekday names are formatted from it. */
const SUNDAY = '2023-01-01';

type DayFilterBarProps = { filter: DayFilter; onChange: (filter: DayFilter) => void; children?: ReactNode };

export function DayFilterBar({ filter, onChange, children }: DayFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openField, setOpenField] = useState<keyof DayFilter>();
  const anyDayOption = { value: null, label: t('forecast.anyDay') };
  const options: Record<keyof DayFilter, { value: number | null; label: string }[]> = {
    digit: [
      anyDayOption,
      ...Array.from({ length: 10 }, (_, digit) => ({
        value: digit,
        label: t('forecast.digitDays', { digit }),
      })),
    ],
    weekday: [
      anyDayOption,
      ...Array.from({ length: 7 }, (_, weekday) => ({
        value: weekday,
        label: formatCalendarDate(shiftDate(SUNDAY, weekday), 'EEEE', language),
      })),
    ],
    dayCount: [
      ...DAY_COUNTS.map((count) => ({ value: count, label: t('forecast.latestDays', { count }) })),
      { value: Infinity, label: t('forecast.allDays') },
    ],
  };

  function getChipLabel(field: keyof DayFilter): string {
    const option = options[field].find(({ value }) => value !== null && value === filter[field]);
    return option?.label ?? t(`forecast.${field}Filter`);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="shrink-0 grow-0"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
        {FIELDS.map((field) => (
          <Chip
            key={field}
            icon="chevron-down"
            label={getChipLabel(field)}
            isSelected={filter[field] !== DEFAULT_DAY_FILTER[field]}
            onPress={() => setOpenField(field)}
          />
        ))}
      </ScrollView>
      {openField && (
        <OptionSheet
          title={t(`forecast.${openField}Filter`)}
          options={options[openField]}
          value={filter[openField]}
          onSelect={(value) => onChange({ ...filter, [openField]: value })}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}
