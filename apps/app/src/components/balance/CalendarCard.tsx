import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MonthGrid, Text } from '@/components/ui';
import type { BalanceGroup } from '@/utils/balance/groups';
import { CalendarDay } from './CalendarDay';
import { DaySheet } from './DaySheet';

type CalendarCardProps = { yearMonth: string; today: string; days: BalanceGroup[] };

export function CalendarCard({ yearMonth, today, days }: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const [openDay, setOpenDay] = useState<BalanceGroup>();
  const daysByDate = new Map(days.map((day) => [day.key, day]));
  return (
    <Card className="w-full min-w-[318px] self-center px-1 pb-2 pt-4">
      <View className="flex-row flex-wrap items-center justify-between px-3">
        <Text role="heading" variant="label">
          {t('balance.calendar')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('balance.calendarUnit')}
        </Text>
      </View>
      <MonthGrid
        yearMonth={yearMonth}
        className="pt-3"
        renderDay={(date) => (
          <CalendarDay
            date={date}
            balanceYen={daysByDate.get(date)?.totals.balanceYen}
            isToday={date === today}
            onPress={() => setOpenDay(daysByDate.get(date))}
          />
        )}
      />
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDay(undefined)} />}
    </Card>
  );
}
