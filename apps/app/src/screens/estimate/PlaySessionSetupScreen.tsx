import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MachinePicker } from '@/components/play-session/MachinePicker';
import { PlaySessionForm } from '@/components/play-session/PlaySessionForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useModel } from '@/hooks/use-models';
import { getHallTerms } from '@/stores/hall-terms';
import { startPlaySession } from '@/stores/play-sessions';
import type { HallReference } from '@/utils/halls/hall-reference';
import { getHallReference } from '@/utils/play-session/get-hall-reference';
import { selectModel, type MachineSelection, type PlaySessionSetup } from '@/utils/play-session/play-session';

type SetupParams = { modelId?: string; hallId?: string; hallName?: string };

function createInitialSetup(machine: MachineSelection, selectedHall: HallReference | null): PlaySessionSetup {
  const hall = { hallId: selectedHall?.id ?? null, hallName: selectedHall?.name ?? null };
  return {
    ...machine,
    ...hall,
    ...getHallTerms({ ...machine, ...hall }),
    unit: null,
    fittedDistribution: null,
    startCounts: { games: 0, big: 0, reg: 0 },
  };
}

export function PlaySessionSetupScreen({
  route: { params },
}: StaticScreenProps<SetupParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialModel = useModel(params?.modelId);
  const [machine, setMachine] = useState(initialModel && selectModel(initialModel));
  const [hall, setHall] = useState(getHallReference(params ?? {}));

  function reopenMachinePicker(selectedHall: HallReference | null): void {
    setHall(selectedHall);
    setMachine(undefined);
  }

  function startSession(setup: PlaySessionSetup): void {
    navigation.dispatch(StackActions.replace('PlaySession', { sessionId: startPlaySession(setup).id }));
  }

  return (
    <Screen>
      <ScreenHeader title={t('playSessions.newSession')} />
      {machine ? (
        <PlaySessionForm
          initialSetup={createInitialSetup(machine, hall)}
          isNew
          submitLabel={t('playSessions.start')}
          onSubmit={startSession}
          onChangeMachine={reopenMachinePicker}
        />
      ) : (
        <MachinePicker onSelect={setMachine} />
      )}
    </Screen>
  );
}
