import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthSummaryCard } from '@/components/balance/MonthSummaryCard';
import { StarredUnitsCard } from '@/components/hall-analysis/StarredUnitsCard';
import { ActiveSessionCard } from '@/components/play-sessions/home/ActiveSessionCard';
import { EmptyHistory } from '@/components/play-sessions/home/EmptyHistory';
import { HomeShortcuts } from '@/components/play-sessions/home/HomeShortcuts';
import { TodayCard } from '@/components/play-sessions/home/TodayCard';
import { PlaySessionMenu } from '@/components/play-sessions/PlaySessionMenu';
import { PlaySessionRow } from '@/components/play-sessions/PlaySessionRow';
import { Button, CardListSkeleton, Chip, List, Screen, SectionTitle, TabHeader } from '@/components/ui';
import { useOpenSession } from '@/hooks/play-sessions/use-open-session';
import { usePlaySessionList } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { filterByDate } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';

export function PlaySessionListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const today = useTokyoDate();
  const { records, loadMore } = usePlaySessionList();
  const [menuSessionId, setMenuSessionId] = useState<string>();

  const sessions = records ?? [];
  const isEmpty = records?.length === 0;
  const activeSessions = sessions.filter(({ status }) => status === 'active');
  const endedSessions = sessions.filter(({ status }) => status === 'ended');
  const menuSession = sessions.find(({ id }) => id === menuSessionId);
  const todayBalanceYen = calculateTotals(filterByDate(sessions, today)).balanceYen;

  const header = (
    <View className="gap-2 pb-2">
      {activeSessions.map((session) => (
        <ActiveSessionCard
          key={session.id}
          session={session}
          todayBalanceYen={todayBalanceYen}
          onPress={() => openSession(session)}
          onLongPress={() => setMenuSessionId(session.id)}
        />
      ))}
      {activeSessions.length === 0 && <TodayCard today={today} balanceYen={todayBalanceYen} />}
      <HomeShortcuts />
      <StarredUnitsCard />
      {isEmpty ? <EmptyHistory /> : <MonthSummaryCard />}
      {endedSessions.length > 0 && <SectionTitle title={t('playSessions.history')} className="mt-2" />}
    </View>
  );

  return (
    <Screen hasGlow>
      <TabHeader
        title={t('playSessions.title')}
        actions={
          <View className="pr-2">
            <Chip
              icon="leaf-outline"
              label={t('calm.title')}
              onPress={() => navigation.navigate('CalmChat', {})}
            />
          </View>
        }
      />
      {records ? (
        <List
          data={endedSessions}
          onEndReached={loadMore}
          keyExtractor={({ id }) => id}
          renderItem={({ item: session, index }) => (
            <PlaySessionRow
              session={session}
              isFirst={index === 0}
              isLast={index === endedSessions.length - 1}
              onPress={() => openSession(session)}
              onLongPress={() => setMenuSessionId(session.id)}
            />
          )}
          ListHeaderComponent={header}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 88 }}
        />
      ) : (
        <CardListSkeleton />
      )}
      <Button
        size={isEmpty ? 'regular' : 'floating'}
        icon="add"
        label={t('playSessions.newSession')}
        onPress={() => navigation.navigate('PlaySessionSetup')}
        className={isEmpty ? 'mx-4 my-2.5' : 'absolute bottom-4 right-4'}
      />
      {menuSession && <PlaySessionMenu session={menuSession} onClose={() => setMenuSessionId(undefined)} />}
    </Screen>
  );
}
