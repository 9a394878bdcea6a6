import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalsCard } from '@/components/balance/TotalsCard';
import { PlaySessionRow } from '@/components/play-sessions/PlaySessionRow';
import { CardListSkeleton, EmptyState, List, Screen, ScreenHeader } from '@/components/ui';
import { usePeriodLabel } from '@/hooks/balance/use-period-label';
import { useOpenSession } from '@/hooks/play-sessions/use-open-session';
import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { filterByGroup, type Grouping } from '@/utils/balance/groups';
import type { Period } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';
import { sortNewestFirst } from '@/utils/sort-newest-first';

type BalanceSessionsParams = { period: Period; grouping: Grouping; groupKey: string; title: string };

/** The sessions behind one row of a breakdown. */
export function BalanceSessionsScreen({ route }: StaticScreenProps<BalanceSessionsParams>): ReactElement {
  const { period, grouping, groupKey, title } = route.params;
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const openSession = useOpenSession();
  const periodSessions = usePeriodSessions(period);
  const sessions =
    periodSessions &&
    sortNewestFirst(filterByGroup(periodSessions, grouping, groupKey), ({ startedAt }) => startedAt);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={getPeriodLabel(period)} />
      {sessions ? (
        <List
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item: session, index }) => (
            <PlaySessionRow
              session={session}
              isFirst={index === 0}
              isLast={index === sessions.length - 1}
              onPress={() => openSession(session)}
            />
          )}
          ListHeaderComponent={<TotalsCard totals={calculateTotals(sessions)} />}
          ListHeaderComponentStyle={{ paddingBottom: 12 }}
          ListEmptyComponent={<EmptyState icon="calendar" title={t('balance.emptyTitle')} />}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        />
      ) : (
        <CardListSkeleton />
      )}
    </Screen>
  );
}
