import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, CalendarSheet, ConfirmSheet, ListRow } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useOpenCompose } from '@/hooks/posts/use-drafts';
import { useTokyoDate } from '@/hooks/use-current-time';
import {
  deletePlaySession,
  resumePlaySession,
  updatePlaySession,
} from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate, moveToDate } from '@/utils/play-sessions/session-times';
import { createSessionReport } from '@/utils/posts/session-report';
import { MoneySheet } from './MoneySheet';

type PlaySessionMenuProps = { session: PlaySession; onClose: () => void; onDeleted?: () => void };

export function PlaySessionMenu({ session, onClose, onDeleted }: PlaySessionMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'end' | 'date' | 'delete'>('menu');
  const today = useTokyoDate();
  const models = useModels();
  const openCompose = useOpenCompose({ sessionId: session.id });

  function postReport(): void {
    onClose();
    openCompose();
  }

  function editSession(): void {
    onClose();
    navigation.navigate('PlaySessionEdit', { sessionId: session.id });
  }

  function resumeSession(): void {
    onClose();
    resumePlaySession(session.id);
  }

  function changeDate(date: string): void {
    onClose();
    updatePlaySession(session.id, moveToDate(session, date));
  }

  function deleteSession(): void {
    onClose();
    onDeleted?.();
    deletePlaySession(session.id);
  }

  if (step === 'end') {
    return <MoneySheet session={session} endsSession onClose={onClose} />;
  }
  if (step === 'date') {
    return (
      <CalendarSheet
        value={getSessionDate(session)}
        maxDate={today}
        onSelect={changeDate}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title={t('playSessions.deleteTitle')}
        message={t('playSessions.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSession}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={t('common.menu')} onClose={onClose}>
      <View>
        {session.status === 'active' ? (
          <ListRow icon="flag" tone="primary" title={t('playSessions.end')} onPress={() => setStep('end')} />
        ) : (
          <ListRow icon="play" tone="success" title={t('playSessions.resume')} onPress={resumeSession} />
        )}
        <ListRow icon="create" title={t('playSessions.edit')} onPress={editSession} />
        {session.status === 'ended' && (
          <ListRow icon="calendar" title={t('playSessions.changeDate')} onPress={() => setStep('date')} />
        )}
        {createSessionReport(session, models) && (
          <ListRow icon="chatbubbles" tone="info" title={t('compose.postReport')} onPress={postReport} />
        )}
        <ListRow
          icon="trash"
          tone="error"
          title={t('playSessions.delete')}
          onPress={() => setStep('delete')}
        />
      </View>
    </BottomSheet>
  );
}
