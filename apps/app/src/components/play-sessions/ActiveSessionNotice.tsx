import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useShortMachineName } from '@/hooks/play-sessions/use-session-labels';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { EndSessionSheet } from './EndSessionSheet';

type ActiveSessionNoticeProps = { session: PlaySession; onEnded: () => void };

/** Offers to end `session` before another one starts. */
export function ActiveSessionNotice({ session, onEnded }: ActiveSessionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const name = useShortMachineName(session);
  const [isEnding, setIsEnding] = useState(false);
  return (
    <Notice tone="warning" icon="time" message={t('playSessions.stillActive', { name })}>
      <Button
        variant="secondary"
        size="small"
        icon="flag"
        label={t('playSessions.endPrevious')}
        onPress={() => setIsEnding(true)}
      />
      {isEnding && <EndSessionSheet session={session} onEnded={onEnded} onClose={() => setIsEnding(false)} />}
    </Notice>
  );
}
