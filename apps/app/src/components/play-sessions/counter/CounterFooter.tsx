import { addCash, CASH_STEP_YEN } from '@rokuscope/shared';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, ScreenFooter, type IconName } from '@/components/ui';
import type { UndoableChanges } from '@/hooks/play-sessions/use-undoable-changes';
import { resumePlaySession } from '@/stores/play-sessions/play-sessions';
import { formatSignedYen } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** The width, at a font scale of 1, that four buttons of the regular size need. */
const REGULAR_WIDTH = 385;

type CounterFooterProps = {
  session: PlaySession;
  history: UndoableChanges;
  action: { icon: IconName; label: string; accessibilityLabel?: string; onPress: () => void };
  onEnd: () => void;
};

/** Undo, add cash, the panel's main `action` and End. An ended session has only Resume. */
export function CounterFooter({ session, history, action, onEnd }: CounterFooterProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const size = width / fontScale < REGULAR_WIDTH ? 'small' : 'regular';

  function addCashStep(): void {
    void selectionAsync();
    history.changeSession((current) => addCash(current, CASH_STEP_YEN));
  }

  function undoChange(): void {
    void selectionAsync();
    history.undoChange();
  }

  if (session.status === 'ended') {
    return (
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="play"
          label={t('playSessions.resume')}
          onPress={() => resumePlaySession(session.id)}
          className="flex-1"
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        <IconButton
          variant="filled"
          icon="arrow-undo"
          label={t('counter.undo')}
          isDisabled={!history.canUndo}
          isRepeatable
          onPress={undoChange}
        />
        <Button
          variant="secondary"
          size={size}
          label={formatSignedYen(CASH_STEP_YEN)}
          isRepeatable
          onPress={addCashStep}
        />
        <Button
          {...action}
          size={size}
          icon={size === 'small' ? undefined : action.icon}
          className="min-w-16 flex-1"
        />
        <Button variant="secondary" size={size} label={t('counter.end')} onPress={onEnd} />
      </View>
    </ScreenFooter>
  );
}
