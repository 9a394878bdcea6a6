import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/app/MissingRecord';
import { PlaySessionEditor } from '@/components/play-sessions/PlaySessionEditor';
import { Screen, ScreenHeader } from '@/components/ui';
import { useConflictRedirect } from '@/hooks/play-sessions/use-conflict-redirect';
import { useRecord } from '@/hooks/use-records';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';

export function PlaySessionEditScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const session = useRecord(playSessionCollection, route.params.sessionId);
  useConflictRedirect();
  if (!session) return <MissingRecord />;

  return (
    <Screen>
      <ScreenHeader title={t('playSessions.edit')} />
      <PlaySessionEditor session={session} />
    </Screen>
  );
}
