import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipTabs } from '@/components/ui';
import { groupSessions, type Grouping } from '@/utils/balance/groups';
import { getMonthPeriod, type Period } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { CalendarCard } from './CalendarCard';
import { CumulativeCard } from './CumulativeCard';
import { GroupRow } from './GroupRow';
import { TotalsCard } from './TotalsCard';

type PeriodResultsProps = {
  period: Period;
  /** The sessions of `period`; at least one. */
  sessions: PlaySession[];
  today: string;
  preferredGrouping: Grouping;
  onChangeGrouping: (grouping: Grouping) => void;
  onChangePeriod: (period: Period) => void;
};

export function PeriodResults({
  period,
  sessions,
  today,
  preferredGrouping,
  onChangeGrouping,
  onChangePeriod,
}: PeriodResultsProps): ReactElement {
  const { t } = useTranslation();
  const groupings: Grouping[] = period.unit === 'month' ? ['model', 'hall'] : ['month', 'model', 'hall'];
  const grouping = groupings.includes(preferredGrouping) ? preferredGrouping : groupings[0];
  const days = groupSessions(sessions, 'day');
  const groups = groupSessions(sessions, grouping);
  const scaleYen = Math.max(1, ...groups.map(({ totals }) => Math.abs(totals.balanceYen)));

  const header = (
    <View className="gap-2">
      <View className="gap-3 px-4">
        <TotalsCard totals={calculateTotals(sessions)} />
        {period.unit === 'month' && <CalendarCard yearMonth={period.yearMonth} today={today} days={days} />}
        <CumulativeCard days={days} />
      </View>
      <ChipTabs
        options={groupings.map((value) => ({ value, label: t(`balance.${value}Grouping`) }))}
        value={grouping}
        onChange={onChangeGrouping}
      />
    </View>
  );

  return (
    <FlashList
      data={groups}
      keyExtractor={({ key }) => key}
      renderItem={({ item: group }) => (
        <View className="px-4">
          <GroupRow
            group={group}
            grouping={grouping}
            scaleYen={scaleYen}
            onPress={grouping === 'month' ? () => onChangePeriod(getMonthPeriod(group.key)) : undefined}
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: 16 }}
    />
  );
}
