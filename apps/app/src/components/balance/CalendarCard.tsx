import { useState, type ReactElement } from 'react';
import { NewResultSheet } from '@/components/play-sessions/result/NewResultSheet';
import { Card, MonthGrid } from '@/components/ui';
import type { BalanceGroup } from '@/utils/balance/groups';
import { CalendarDay } from './CalendarDay';
import { DaySheet } from './DaySheet';

type OpenSheet = { type: 'sessions' | 'newResult'; date: string };

type CalendarCardProps = { yearMonth: string; today: string; days: BalanceGroup[] };

/** Pressing a day opens its sessions, or the form for a new result when it has none. */
export function CalendarCard({ yearMonth, today, days }: CalendarCardProps): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet>();
  const daysByDate = new Map(days.map((day) => [day.key, day]));
  const openDay = sheet?.type === 'sessions' ? daysByDate.get(sheet.date) : undefined;
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Card className="w-full min-w-[318px] self-center px-1 pb-2 pt-3">
      <MonthGrid
        yearMonth={yearMonth}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            balanceYen={daysByDate.get(date)?.totals.balanceYen}
            today={today}
            onPress={() => setSheet({ type: daysByDate.has(date) ? 'sessions' : 'newResult', date })}
          />
        )}
      />
      {openDay && (
        <DaySheet
          day={openDay}
          onAddResult={() => setSheet({ type: 'newResult', date: openDay.key })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'newResult' && <NewResultSheet date={sheet.date} onClose={closeSheet} />}
    </Card>
  );
}
