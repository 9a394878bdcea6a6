import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate, getCalendarWeeks } from '@/utils/calendar';
import { Text } from './Text';

type MonthGridProps = { yearMonth: string; renderDay: (date: string) => ReactElement; className?: string };

/**
 * The days of `yearMonth` (YYYY-MM) in weekday columns. Each column is at least 44 points wide, so on a narrow screen
 * the grid extends into the side padding.
 */
export function MonthGrid({ yearMonth, renderDay, className }: MonthGridProps): ReactElement {
  const language = useLanguage();
  const weeks = getCalendarWeeks(yearMonth, language);
  return (
    <View className={clsx('w-full min-w-[308px] self-center', className)}>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0].map((date) => (
          <Text key={date} variant="labelTiny" color="textTertiary" className="flex-1 text-center">
            {formatCalendarDate(date, 'EEEEEE', language)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {date.startsWith(yearMonth) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
