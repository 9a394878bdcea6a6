import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelPicker } from '@/components/models/ModelPicker';
import { BACK_AFTER_SAVE_ACTION, OptionSheet } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useLanguage } from '@/hooks/use-language';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { countRecordedValues, keepApplicableCounts } from '@/utils/play-sessions/change-machine';
import { formatTotals } from '@/utils/play-sessions/format-totals';
import {
  getSetup,
  type MachineSelection,
  type PlaySession,
  type PlaySessionSetup,
} from '@/utils/play-sessions/play-session';
import {
  isStartChangeAmbiguous,
  replaceStartCounts,
  shiftStartCounts,
} from '@/utils/play-sessions/start-counts';
import { PlaySessionForm } from './PlaySessionForm';

const TOTALS_CHOICES = ['keepTotals', 'shiftTotals'] as const;

function applySetup(
  session: PlaySession,
  setup: PlaySessionSetup,
  choice: (typeof TOTALS_CHOICES)[number],
): PlaySession {
  const changeStartCounts = choice === 'keepTotals' ? replaceStartCounts : shiftStartCounts;
  return { ...session, ...getSetup(setup), ...changeStartCounts(session, setup.startCounts) };
}

type PlaySessionEditorProps = { session: PlaySession };

export function PlaySessionEditor({ session: storedSession }: PlaySessionEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [machine, setMachine] = useState<MachineSelection>();
  const [isChangingMachine, setIsChangingMachine] = useState(false);
  const { counters, slotModel } = useMachine(machine ?? storedSession);
  const session = machine
    ? { ...keepApplicableCounts(storedSession, counters, slotModel), ...machine }
    : storedSession;
  const removesValues = countRecordedValues(session) < countRecordedValues(storedSession);
  const [ambiguousSetup, setAmbiguousSetup] = useState<PlaySessionSetup>();

  function selectMachine(selection: MachineSelection): void {
    setMachine(selection);
    setIsChangingMachine(false);
  }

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
      <PlaySessionForm
        initialSetup={session}
        submitLabel={t('common.save')}
        onSubmit={submitSetup}
        warning={removesValues ? t('playSessions.machineChangeWarning') : undefined}
        isHidden={isChangingMachine}
        onChangeMachine={() => setIsChangingMachine(true)}
      />
      {isChangingMachine && <ModelPicker allowsUnlisted onSelect={selectMachine} />}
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
