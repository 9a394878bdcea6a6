import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelPicker } from '@/components/models/ModelPicker';
import { ActiveSessionNotice } from '@/components/play-sessions/ActiveSessionNotice';
import { PlaySessionForm } from '@/components/play-sessions/PlaySessionForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useModel } from '@/hooks/models/use-models';
import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useRecord } from '@/hooks/use-records';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import {
  playSessionCollection,
  startPlaySession,
  updatePlaySession,
} from '@/stores/play-sessions/play-sessions';
import { canCarryMedals } from '@/utils/balance/carry';
import type { HallReference } from '@/utils/halls/hall-reference';
import { setSeatEntry } from '@/utils/play-sessions/entries/hit-log';
import type { SessionEntry } from '@/utils/play-sessions/entries/session-entry';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';
import {
  createMachineSelection,
  type MachineSelection,
  type PlaySessionSetup,
} from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';

type SetupParams = {
  modelId?: string;
  /** The name of a slot that is not in the catalogue. */
  modelName?: string;
  hallId?: string;
  hallName?: string;
  unit?: number;
  startCounts?: PlaySessionSetup['startCounts'];
  /** The ceiling counts of `unit`, from a seat comparison. */
  seatEntry?: SessionEntry;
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
    ...getHallDefaults({ ...machine, ...hall }),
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
  const [endedSessionId, setEndedSessionId] = useState(params?.previousSessionId);
  const endedSession = useRecord(playSessionCollection, endedSessionId);
  const [isChangingMachine, setIsChangingMachine] = useState(false);
  const today = useTokyoDate();
  const recentSessions = useRecentSessions();
  const activeSession = recentSessions?.find(({ status }) => status === 'active');
  const previousSession =
    endedSession ?? recentSessions?.find((session) => getSessionDate(session) === today);
  const carrySource =
    previousSession?.settlement === 'move' && previousSession.payout > 0 ? previousSession : undefined;
  const hall = getHallReference(params ?? {}) ?? getHallReference(previousSession ?? {});

  function selectMachine(selection: MachineSelection): void {
    setMachine(selection);
    setIsChangingMachine(false);
  }

  function startSession(setup: PlaySessionSetup): void {
    const carriedMedals = carrySource && canCarryMedals(carrySource, setup) ? carrySource.payout : 0;
    const session = startPlaySession(setup, carriedMedals);
    if (params?.seatEntry && setup.modelId === params.modelId && setup.unit === params.unit)
      updatePlaySession(session.id, setSeatEntry(session, params.seatEntry));
    navigation.dispatch(StackActions.replace('PlaySession', { sessionId: session.id }));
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
          carrySource={carrySource}
          onChangeMachine={() => setIsChangingMachine(true)}
        >
          {activeSession && (
            <ActiveSessionNotice
              session={activeSession}
              onEnded={() => setEndedSessionId(activeSession.id)}
            />
          )}
        </PlaySessionForm>
      )}
      {(!machine || isChangingMachine) && <ModelPicker allowsUnlisted onSelect={selectMachine} />}
    </Screen>
  );
}
