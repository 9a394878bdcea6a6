import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthSummaryCard } from '@/components/balance/MonthSummaryCard';
import { BreakOfferSheet } from '@/components/calm-chat/BreakOfferSheet';
import { CalmChatButton } from '@/components/calm-chat/CalmChatButton';
import { PlaySessionCard } from '@/components/play-sessions/PlaySessionCard';
import { PlaySessionMenu } from '@/components/play-sessions/PlaySessionMenu';
import {
  Button,
  CardListSkeleton,
  EmptyState,
  IconButton,
  Screen,
  SectionTitle,
  TabHeader,
} from '@/components/ui';
import { usePlaySessionList } from '@/hooks/play-sessions/use-play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';

export function PlaySessionListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records: sessions, loadMore } = usePlaySessionList();
  const [menuSession, setMenuSession] = useState<PlaySession>();
  const [editedSession, setEditedSession] = useState<PlaySession>();
  const isFocused = useIsFocused();

  function closeMenu(): void {
    setEditedSession(menuSession);
    setMenuSession(undefined);
  }

  function renderItem({ item: session, index }: { item: PlaySession; index: number }): ReactElement {
    const isFirstOfStatus = sessions?.[index - 1]?.status !== session.status;
    return (
      <View className="gap-2 pt-3">
        {isFirstOfStatus && <SectionTitle title={t(`playSessions.${session.status}`)} />}
        <PlaySessionCard
          session={session}
          onPress={() => navigation.navigate('PlaySession', { sessionId: session.id })}
          onLongPress={() => setMenuSession(session)}
        />
      </View>
    );
  }

  const headerActions = (
    <>
      <CalmChatButton />
      <IconButton
        icon="analytics-outline"
        label={t('hallAnalysis.title')}
        onPress={() => navigation.navigate('HallAnalyses')}
      />
      <IconButton
        icon="grid-outline"
        label={t('models.title')}
        onPress={() => navigation.navigate('Models')}
      />
    </>
  );

  return (
    <Screen hasGlow>
      <TabHeader title={t('playSessions.title')} actions={headerActions} />
      {!sessions ? (
        <CardListSkeleton />
      ) : sessions.length === 0 ? (
        <EmptyState
          icon="stats-chart"
          tone="primary"
          title={t('playSessions.emptyTitle')}
          message={t('playSessions.emptyBody')}
        />
      ) : (
        <FlashList
          data={sessions}
          onEndReached={loadMore}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={MonthSummaryCard}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 88 }}
        />
      )}
      <Button
        size="floating"
        icon="add"
        label={t('playSessions.newSession')}
        onPress={() => navigation.navigate('PlaySessionSetup')}
        className="absolute bottom-4 right-4"
      />
      {menuSession && <PlaySessionMenu session={menuSession} onClose={closeMenu} />}
      {isFocused && !menuSession && editedSession?.status === 'active' && (
        <BreakOfferSheet session={editedSession} />
      )}
    </Screen>
  );
}
