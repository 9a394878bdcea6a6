import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/play-session/MissingRecord';
import { PlaySessionForm } from '@/components/play-session/PlaySessionForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useRecord } from '@/hooks/use-records';
import { playSessionCollection, updatePlaySession } from '@/stores/play-sessions';
import { applySetup } from '@/utils/play-session/play-session';

export function PlaySessionEditScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useRecord(playSessionCollection, route.params.sessionId);
  if (!session) return <MissingRecord />;

  return (
    <Screen>
      <ScreenHeader title={t('playSessions.edit')} />
      <PlaySessionForm
        initialSetup={session}
        submitLabel={t('common.save')}
        onSubmit={(setup) => {
          updatePlaySession(session.id, applySetup(session, setup));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
