import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalmChatButton } from '@/components/calm-chat/CalmChatButton';
import { PlaySessionMenu } from '@/components/play-sessions/PlaySessionMenu';
import { BACK_AFTER_SAVE_ACTION, IconButton, ScreenHeader } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type CounterHeaderProps = { session: PlaySession };

export function CounterHeader({ session }: CounterHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useMachine(session);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={joinDetails(
          session.hallName,
          session.unit !== null && t('playSessions.unitLabel', { unit: session.unit }),
        )}
        actions={
          <>
            <CalmChatButton sessionId={session.id} />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <PlaySessionMenu
          session={session}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={() => navigation.dispatch(BACK_AFTER_SAVE_ACTION)}
        />
      )}
    </>
  );
}
