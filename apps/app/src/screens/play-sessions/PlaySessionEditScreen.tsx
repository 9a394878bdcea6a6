import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/app/MissingRecord';
import { PlaySessionEditor } from '@/components/play-sessions/PlaySessionEditor';
import { Screen, ScreenHeader } from '@/components/ui';
import { usePlaySession } from '@/hooks/play-sessions/use-play-sessions';

export function PlaySessionEditScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { session, isLoading } = usePlaySession(route.params.sessionId);
  if (!session) return <MissingRecord isLoading={isLoading} />;

  return (
    <Screen>
      <ScreenHeader title={t('playSessions.edit')} />
      <PlaySessionEditor session={session} />
    </Screen>
  );
}
