import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelPicker } from '@/components/models/ModelPicker';
import { PlaySessionForm } from '@/components/play-sessions/PlaySessionForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useModel } from '@/hooks/models/use-models';
import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useRecord } from '@/hooks/use-records';
import { getHallTerms } from '@/stores/play-sessions/hall-terms';
import { playSessionCollection, startPlaySession } from '@/stores/play-sessions/play-sessions';
import type { HallReference } from '@/utils/halls/hall-reference';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';
import {
  getCarriedMedals,
  createMachineSelection,
  type MachineSelection,
  type PlaySessionSetup,
} from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';

type SetupParams = {
  modelId?: string;
  /** Names a slot outside the catalogue. */
  modelName?: string;
  hallId?: string;
  hallName?: string;
  unit?: number;
  startCounts?: PlaySessionSetup['startCounts'];
  previousSessionId?: string;
};

function createInitialSetup(
  machine: MachineSelection,
  selectedHall: HallReference | null,
  params: SetupParams = {},
): PlaySessionSetup {
  const hall = { hallId: selectedHall?.id ?? null, hallName: selectedHall?.name ?? null };
  return {
    ...machine,
    ...hall,
    ...getHallTerms({ ...machine, ...hall }),
    unit: params.unit ?? null,
    fittedDistribution: null,
    startCounts: params.startCounts ?? { games: 0, big: 0, reg: 0 },
  };
}

export function PlaySessionSetupScreen({
  route: { params },
}: StaticScreenProps<SetupParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialModel = useModel(params?.modelId);
  const unlistedMachine: MachineSelection | undefined = params?.modelName
    ? { modelId: null, modelName: params.modelName, machineKind: 'slot' }
    : undefined;
  const [machine, setMachine] = useState(
    initialModel ? createMachineSelection(initialModel) : unlistedMachine,
  );
  const previousSession = useRecord(playSessionCollection, params?.previousSessionId);
  const [isChangingMachine, setIsChangingMachine] = useState(false);
  const today = useTokyoDate();
  const recentSessions = useRecentSessions();
  const latestOfToday = recentSessions?.find((session) => getSessionDate(session) === today);
  const hall = getHallReference(params ?? {}) ?? getHallReference(previousSession ?? latestOfToday ?? {});

  function selectMachine(selection: MachineSelection): void {
    setMachine(selection);
    setIsChangingMachine(false);
  }

  function startSession(setup: PlaySessionSetup): void {
    const { id } = startPlaySession(setup, getCarriedMedals(previousSession, setup));
    navigation.dispatch(StackActions.replace('PlaySession', { sessionId: id }));
  }

  return (
    <Screen>
      <ScreenHeader title={t('playSessions.newSession')} />
      {machine && recentSessions && (
        <PlaySessionForm
          key={machine.machineKind}
          initialSetup={createInitialSetup(machine, hall, params)}
          isNew
          isHidden={isChangingMachine}
          submitLabel={t('playSessions.start')}
          onSubmit={startSession}
          onChangeMachine={() => setIsChangingMachine(true)}
        />
      )}
      {(!machine || isChangingMachine) && <ModelPicker allowsUnlisted onSelect={selectMachine} />}
    </Screen>
  );
}
