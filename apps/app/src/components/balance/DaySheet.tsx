import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaySessionCard } from '@/components/play-sessions/PlaySessionCard';
import { BalanceText, BottomSheet, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import type { BalanceGroup } from '@/utils/balance/groups';
import { formatCalendarDate } from '@/utils/calendar';

type DaySheetProps = { day: BalanceGroup; onClose: () => void };

export function DaySheet({ day, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  function openSession(sessionId: string): void {
    onClose();
    navigation.navigate('PlaySession', { sessionId });
  }

  return (
    <BottomSheet title={formatCalendarDate(day.key, 'PPP', language)} onClose={onClose}>
      <View>
        <BalanceText yen={day.totals.balanceYen} variant="figureLarge" />
        <Text variant="caption" color="textSecondary">
          {t('playSessions.monthRecord', day.totals)}
        </Text>
      </View>
      {day.sessions.map((session) => (
        <PlaySessionCard key={session.id} session={session} onPress={() => openSession(session.id)} />
      ))}
    </BottomSheet>
  );
}
