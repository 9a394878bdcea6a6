import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, ConfirmSheet, ListRow } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useOpenCompose } from '@/hooks/posts/use-drafts';
import {
  deletePlaySession,
  resumePlaySession,
  updatePlaySession,
} from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionReport } from '@/utils/posts/session-report';
import { DetailsSheet } from './DetailsSheet';
import { EndSessionSheet } from './EndSessionSheet';

type PlaySessionMenuProps = { session: PlaySession; onClose: () => void; onDeleted?: () => void };

export function PlaySessionMenu({ session, onClose, onDeleted }: PlaySessionMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'end' | 'details' | 'delete'>('menu');
  const hasCounter = !session.isResultOnly;
  const models = useModels();
  const model = models.find(({ id }) => id === session.modelId);
  const openCompose = useOpenCompose({ sessionId: session.id });

  function postReport(): void {
    onClose();
    openCompose();
  }

  function editSession(): void {
    onClose();
    navigation.navigate('PlaySessionEdit', { sessionId: session.id });
  }

  function openModel(modelId: string): void {
    onClose();
    navigation.navigate('Model', { modelId });
  }

  function resumeSession(): void {
    onClose();
    resumePlaySession(session.id);
    navigation.navigate('PlaySession', { sessionId: session.id });
  }

  function deleteSession(): void {
    onClose();
    onDeleted?.();
    deletePlaySession(session.id);
  }

  if (step === 'end') {
    return <EndSessionSheet session={session} onClose={onClose} />;
  }
  if (step === 'details') {
    return (
      <DetailsSheet
        session={session}
        onSave={(details) => updatePlaySession(session.id, details)}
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
        {session.status === 'active' && (
          <ListRow icon="flag" tone="primary" title={t('playSessions.end')} onPress={() => setStep('end')} />
        )}
        {session.status === 'ended' && hasCounter && (
          <ListRow icon="play" tone="success" title={t('playSessions.resume')} onPress={resumeSession} />
        )}
        {hasCounter && <ListRow icon="create" title={t('playSessions.edit')} onPress={editSession} />}
        <ListRow icon="pricetag" title={t('playSessions.details')} onPress={() => setStep('details')} />
        {model && (
          <ListRow
            icon="book"
            tone="secondary"
            title={t('models.detailTitle')}
            onPress={() => openModel(model.id)}
          />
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
