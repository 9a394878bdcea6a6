import { clsx } from 'clsx';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BottomSheet, IconButton, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { DATE_LOCALES } from '@/utils/format-date';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** Six weeks for every month, so that the month buttons do not move. */
const WEEK_OFFSETS = [0, 7, 14, 21, 28, 35];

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
  const locale = DATE_LOCALES[language];
  const [month, setMonth] = useState(startOfMonth(parseISO(value)));
  const firstDay = startOfWeek(month, { locale });

  function renderDay(day: Date): ReactElement {
    const date = format(day, 'yyyy-MM-dd');
    if (!isSameMonth(day, month)) return <View key={date} className="h-11 flex-1" />;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={format(day, 'PPP', { locale })}
        aria-selected={date === value}
        disabled={date > maxDate}
        onPress={() => onSelect(date)}
        className={clsx(
          'h-11 flex-1 items-center justify-center rounded-xl active:opacity-60',
          date === value && 'bg-primary',
          date > maxDate && 'opacity-30',
        )}
      >
        <Text variant="figure" color={date === value ? 'onPrimary' : 'textPrimary'}>
          {day.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <BottomSheet title={t('hallAnalysis.date')} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('hallAnalysis.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="label">{month.toLocaleDateString(language, { year: 'numeric', month: 'long' })}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('hallAnalysis.nextMonth')}
          isDisabled={isSameMonth(month, parseISO(maxDate))}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAY_OFFSETS.map((offset) => (
          <Text key={offset} variant="caption" color="textTertiary" className="flex-1 text-center">
            {format(addDays(firstDay, offset), 'EEEEEE', { locale })}
          </Text>
        ))}
      </View>
      <View>
        {WEEK_OFFSETS.map((weekOffset) => (
          <View key={weekOffset} className="flex-row">
            {WEEKDAY_OFFSETS.map((offset) => renderDay(addDays(firstDay, weekOffset + offset)))}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}
