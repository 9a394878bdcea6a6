import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate, getCalendarWeeks } from '@/utils/balance/calendar';
import type { BalanceGroup } from '@/utils/balance/groups';
import { CalendarDay } from './CalendarDay';
import { DaySheet } from './DaySheet';

type CalendarCardProps = { yearMonth: string; today: string; days: BalanceGroup[] };

export function CalendarCard({ yearMonth, today, days }: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openDay, setOpenDay] = useState<BalanceGroup>();
  const weeks = getCalendarWeeks(yearMonth, language);
  const daysByDate = new Map(days.map((day) => [day.key, day]));
  return (
    <Card className="px-1.5 pb-2 pt-4">
      <View className="flex-row flex-wrap items-center justify-between px-2.5">
        <Text role="heading" variant="label">
          {t('balance.calendar')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('balance.calendarUnit')}
        </Text>
      </View>
      <View aria-hidden className="flex-row pb-1 pt-3">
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
              {date.startsWith(yearMonth) && (
                <CalendarDay
                  date={date}
                  balanceYen={daysByDate.get(date)?.totals.balanceYen}
                  isToday={date === today}
                  onPress={() => setOpenDay(daysByDate.get(date))}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDay(undefined)} />}
    </Card>
  );
}
