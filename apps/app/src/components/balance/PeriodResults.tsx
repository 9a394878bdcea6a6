import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChipTabs, List, Notice } from '@/components/ui';
import { GROUPINGS, groupSessions, type Grouping } from '@/utils/balance/groups';
import { getMonthPeriod, type Period } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { CalendarCard } from './CalendarCard';
import { CumulativeCard } from './CumulativeCard';
import { GroupRow } from './GroupRow';
import { TotalsCard } from './TotalsCard';

type PeriodResultsProps = {
  period: Period;
  /** The sessions of `period`. */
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
  const navigation = useNavigation();
  const groupings = GROUPINGS.filter((value) => value !== period.unit);
  const grouping = groupings.includes(preferredGrouping) ? preferredGrouping : groupings[0];
  const days = groupSessions(sessions, 'day');
  const groups = groupSessions(sessions, grouping);
  const scaleYen = groups.reduce((maximum, { totals }) => Math.max(maximum, Math.abs(totals.balanceYen)), 1);

  function openGroup(groupKey: string, title: string): void {
    if (grouping === 'month') onChangePeriod(getMonthPeriod(groupKey));
    else navigation.navigate('BalanceSessions', { period, grouping, groupKey, title });
  }

  const emptyNotice = (
    <Notice
      tone="secondary"
      icon="calendar"
      title={t('balance.emptyTitle')}
      message={t(period.unit === 'month' ? 'balance.emptyBody' : 'balance.emptyWithoutCalendarBody')}
    >
      <Button
        variant="secondary"
        size="small"
        icon="download-outline"
        label={t('balanceCsv.import')}
        onPress={() => navigation.navigate('BalanceImport')}
      />
    </Notice>
  );

  const header = (
    <View className="gap-2">
      <View className="gap-2 px-4">
        {sessions.length > 0 ? <TotalsCard totals={calculateTotals(sessions)} /> : emptyNotice}
        {period.unit === 'month' && <CalendarCard yearMonth={period.yearMonth} today={today} days={days} />}
        {days.length > 1 && <CumulativeCard days={days} />}
      </View>
      {sessions.length > 0 && (
        <ChipTabs
          options={groupings.map((value) => ({ value, label: t(`balance.${value}Grouping`) }))}
          value={grouping}
          onChange={onChangeGrouping}
        />
      )}
    </View>
  );

  return (
    <List
      data={groups}
      keyExtractor={({ key }) => key}
      renderItem={({ item: group }) => (
        <View className="px-4">
          <GroupRow
            group={group}
            grouping={grouping}
            scaleYen={scaleYen}
            onPress={(title) => openGroup(group.key, title)}
          />
        </View>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: 16 }}
    />
  );
}
