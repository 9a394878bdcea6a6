import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate, shiftMonth } from '@/utils/calendar';
import { formatMonthName } from '@/utils/format-date';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { Text } from './Text';

/** Dates are YYYY-MM-DD. */
type CalendarSheetProps = {
  value: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
};

export function CalendarSheet({ value, maxDate, onSelect, onClose }: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [yearMonth, setYearMonth] = useState(value.slice(0, 7));

  function renderDay(date: string): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={formatCalendarDate(date, 'PPP', language)}
        aria-selected={date === value}
        disabled={date > maxDate}
        onPress={() => onSelect(date)}
        className={clsx(
          'h-11 items-center justify-center rounded-xl active:opacity-60',
          date === value && 'bg-primary',
          date > maxDate && 'opacity-30',
        )}
      >
        <Text variant="number" color={date === value ? 'onPrimary' : 'textPrimary'}>
          {formatCalendarDate(date, 'd', language)}
        </Text>
      </Pressable>
    );
  }

  return (
    <BottomSheet title={t('common.date')} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          isRepeatable
          label={t('common.previousMonth')}
          onPress={() => setYearMonth(shiftMonth(yearMonth, -1))}
        />
        <Text variant="label">
          {t('common.monthTitle', {
            year: yearMonth.slice(0, 4),
            month: formatMonthName(yearMonth, language),
          })}
        </Text>
        <IconButton
          icon="chevron-forward"
          isRepeatable
          label={t('common.nextMonth')}
          isDisabled={maxDate.startsWith(yearMonth)}
          onPress={() => setYearMonth(shiftMonth(yearMonth, 1))}
        />
      </View>
      {/* Tall enough for six weeks, so that the month buttons do not move. */}
      <MonthGrid yearMonth={yearMonth} renderDay={renderDay} className="min-h-[300px]" />
    </BottomSheet>
  );
}
