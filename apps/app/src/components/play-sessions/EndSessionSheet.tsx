import { useNavigation } from '@react-navigation/native';
import type { Settlement } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, KeypadSheet, type NumberFormValues } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { saveHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { endPlaySession, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { createAmountValues, readAmountValues } from '@/utils/balance/amount-form';
import { isGameCountOutdated } from '@/utils/play-sessions/entries/replay-entries';
import type { PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { AmountFields } from './AmountFields';
import { ConfirmGamesSheet } from './counter/ConfirmGamesSheet';

type EndSessionSheetProps = {
  session: PlaySession;
  onClose: () => void;
  /** Default: opens the setup of the next machine after a move, and otherwise the summary. */
  onEnded?: (settlement: Settlement) => void;
};

/** Asks for an outdated game count first, and then for the amounts and the settlement. */
export function EndSessionSheet({ session, onClose, onEnded }: EndSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<NumberFormValues>({ defaultValues: createAmountValues(session) });
  const { isDirty } = useFormState({ control: form.control });
  const machine = useMachine(session);
  const [isConfirmingGames, setIsConfirmingGames] = useState(
    () => session.machineKind === 'slot' && isGameCountOutdated(session),
  );
  // saveGames changes updatedAt, which is the end time of a session that was left open overnight.
  const [initialUpdatedAt] = useState(session.updatedAt);

  function saveGames(counts: PlayCounts): void {
    updatePlaySession(session.id, counts);
    setIsConfirmingGames(false);
  }

  function openNextScreen(settlement: Settlement): void {
    navigation.navigate('Home', undefined, { pop: true });
    if (settlement === 'move') navigation.navigate('PlaySessionSetup', { previousSessionId: session.id });
    else navigation.navigate('PlaySessionSummary', { sessionId: session.id });
  }

  function endSession(values: NumberFormValues, settlement: Settlement): void {
    const amounts = readAmountValues(session, values);
    if (settlement !== 'exchange' && amounts.receivedYen !== undefined) {
      form.setError('receivedYen', { message: t('money.receivedNeedsExchange') });
      return;
    }
    endPlaySession({ ...session, updatedAt: initialUpdatedAt }, { ...amounts, settlement });
    saveHallDefaults({ ...session, ...amounts });
    onClose();
    (onEnded ?? openNextScreen)(settlement);
  }

  function renderButton(settlement: Settlement, label: string): ReactElement {
    return (
      <Button
        variant={settlement === 'exchange' ? 'primary' : 'secondary'}
        size="small"
        label={label}
        onPress={form.handleSubmit((values) => endSession(values, settlement))}
        className="h-[52px] shrink grow"
      />
    );
  }

  if (isConfirmingGames) {
    return (
      <ConfirmGamesSheet
        session={session}
        machine={machine}
        submitLabel={t('counter.next')}
        onSubmit={saveGames}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <View className="flex-row gap-1.5">
      {renderButton('move', t('money.move'))}
      {renderButton('store', t(`money.${session.machineKind}Store`))}
      {renderButton('exchange', t('money.exchange'))}
    </View>
  );

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'payout' }}
      title={t('playSessions.end')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={footer}
    >
      <AmountFields session={session} form={form} hasReceivedYen />
    </KeypadSheet>
  );
}
