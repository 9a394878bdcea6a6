import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ScreenFooter } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { resumePlaySession } from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type CounterFooterProps = {
  session: PlaySession;
  hasEstimate: boolean;
  canUndo: boolean;
  isSubtracting: boolean;
  onUndo: () => void;
  onToggleSubtract: () => void;
  onAskAi: () => void;
  onEnd: () => void;
};

export function CounterFooter({
  session,
  hasEstimate,
  canUndo,
  isSubtracting,
  onUndo,
  onToggleSubtract,
  onAskAi,
  onEnd,
}: CounterFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      {session.status === 'ended' ? (
        <Button
          variant="secondary"
          icon="play"
          label={t('playSessions.resume')}
          onPress={() => resumePlaySession(session.id)}
          className="flex-1"
        />
      ) : (
        <>
          <IconButton
            variant="filled"
            icon="arrow-undo"
            isRepeatable
            label={t('counter.undo')}
            isDisabled={!canUndo}
            onPress={onUndo}
          />
          <IconButton
            variant={isSubtracting ? 'danger' : 'filled'}
            icon="remove"
            label={t('counter.subtractMode')}
            isSelected={isSubtracting}
            onPress={onToggleSubtract}
          />
          {!hasEstimate && (
            <Button icon="flag" label={t('playSessions.end')} onPress={onEnd} className="flex-1" />
          )}
        </>
      )}
      {hasEstimate && (
        <Button
          icon="sparkles"
          label={t('estimate.askAi')}
          isDisabled={!isOnline}
          onPress={onAskAi}
          className="flex-1"
        />
      )}
    </ScreenFooter>
  );
}
