import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useMachine } from '@/hooks/use-machine';
import { updatePlaySession } from '@/stores/play-sessions';
import { formatTotals } from '@/utils/play-session/format-totals';
import { getPlayCounts, type PlaySession, type PlaySessionSetup } from '@/utils/play-session/play-session';
import { isStartChangeAmbiguous, shiftStartCounts } from '@/utils/play-session/start-counts';
import { PlaySessionForm } from './PlaySessionForm';

type TotalsChoices = { keepTotals: PlaySession; shiftTotals: PlaySession };

type PlaySessionEditorProps = { session: PlaySession };

export function PlaySessionEditor({ session }: PlaySessionEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { counters } = useMachine(session);
  const [choices, setChoices] = useState<TotalsChoices>();

  function saveSession(editedSession: PlaySession): void {
    updatePlaySession(session.id, editedSession);
    navigation.goBack();
  }

  function submitSetup(setup: PlaySessionSetup): void {
    const keepTotals = { ...session, ...setup };
    const shiftTotals = { ...keepTotals, ...getPlayCounts(shiftStartCounts(session, setup.startCounts)) };
    if (isStartChangeAmbiguous(session, setup.startCounts)) setChoices({ keepTotals, shiftTotals });
    else saveSession(shiftTotals);
  }

  return (
    <>
      <PlaySessionForm initialSetup={session} submitLabel={t('common.save')} onSubmit={submitSetup} />
      {choices && (
        <OptionSheet
          title={t('playSessions.totalsQuestion')}
          options={(['keepTotals', 'shiftTotals'] as const).map((choice) => ({
            value: choices[choice],
            label: formatTotals(choices[choice], counters, language),
            description: t(`playSessions.${choice}`),
          }))}
          onSelect={saveSession}
          onClose={() => setChoices(undefined)}
        />
      )}
    </>
  );
}
