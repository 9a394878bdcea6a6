import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BACK_AFTER_SAVE_ACTION, OptionSheet } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useMachine } from '@/hooks/use-machine';
import { updatePlaySession } from '@/stores/play-sessions';
import { formatTotals } from '@/utils/play-session/format-totals';
import {
  getPlayCounts,
  getSetup,
  type PlaySession,
  type PlaySessionSetup,
} from '@/utils/play-session/play-session';
import { isStartChangeAmbiguous, shiftStartCounts } from '@/utils/play-session/start-counts';
import { PlaySessionForm } from './PlaySessionForm';

const TOTALS_CHOICES = ['keepTotals', 'shiftTotals'] as const;

function applySetup(
  session: PlaySession,
  setup: PlaySessionSetup,
  choice: (typeof TOTALS_CHOICES)[number],
): PlaySession {
  const editedSession = { ...session, ...getSetup(setup) };
  if (choice === 'keepTotals') return editedSession;
  return { ...editedSession, ...getPlayCounts(shiftStartCounts(session, setup.startCounts)) };
}

type PlaySessionEditorProps = { session: PlaySession };

export function PlaySessionEditor({ session }: PlaySessionEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { counters } = useMachine(session);
  const [ambiguousSetup, setAmbiguousSetup] = useState<PlaySessionSetup>();

  function saveSession(editedSession: PlaySession): void {
    updatePlaySession(session.id, editedSession);
    navigation.dispatch(BACK_AFTER_SAVE_ACTION);
  }

  function submitSetup(setup: PlaySessionSetup): void {
    if (isStartChangeAmbiguous(session, setup.startCounts)) setAmbiguousSetup(setup);
    else saveSession(applySetup(session, setup, 'shiftTotals'));
  }

  return (
    <>
      <PlaySessionForm initialSetup={session} submitLabel={t('common.save')} onSubmit={submitSetup} />
      {ambiguousSetup && (
        <OptionSheet
          title={t('playSessions.totalsQuestion')}
          options={TOTALS_CHOICES.map((choice) => {
            const value = applySetup(session, ambiguousSetup, choice);
            return {
              value,
              label: formatTotals(value, counters, language),
              description: t(`playSessions.${choice}`),
            };
          })}
          onSelect={saveSession}
          onClose={() => setAmbiguousSetup(undefined)}
        />
      )}
    </>
  );
}
