import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate, getCalendarWeeks } from '@/utils/calendar';
import { Text } from './Text';

type MonthGridProps = { yearMonth: string; renderDay: (date: string) => ReactElement; className?: string };

/** The days of `yearMonth` (YYYY-MM) under their weekdays. */
export function MonthGrid({ yearMonth, renderDay, className }: MonthGridProps): ReactElement {
  const language = useLanguage();
  const weeks = getCalendarWeeks(yearMonth, language);
  return (
    <View className={className}>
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
            <View key={date} className="flex-1 p-px">
              {date.startsWith(yearMonth) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
