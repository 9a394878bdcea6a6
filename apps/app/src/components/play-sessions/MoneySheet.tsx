import { useNavigation } from '@react-navigation/native';
import { MAX_GAMES, parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeypadSheet, Button, KeypadField, type NumberFormValues } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { saveHallTerms } from '@/stores/play-sessions/hall-terms';
import { endPlaySession, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { formatSignedNumber } from '@/utils/format-number';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { recordGames } from '@/utils/play-sessions/entries/record-entries';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { BalancePreview } from './BalancePreview';
import { RateFields } from './RateFields';

const MAX_AMOUNT = 9_999_999;
const CASH_STEP_YEN = 1000;
const FIELD_NAMES = [
  'games',
  'investment',
  'investmentMedals',
  'payout',
  'lendingRate',
  'exchangeRate',
] as const;

type MoneySheetProps = { session: PlaySession; endsSession?: boolean; onClose: () => void };

export function MoneySheet({ session, endsSession = false, onClose }: MoneySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gamesLabel } = useMachine(session);
  const form = useForm<NumberFormValues>({
    defaultValues: Object.fromEntries(FIELD_NAMES.map((name) => [name, String(session[name] || '')])),
  });
  const { isDirty } = useFormState({ control: form.control });
  const amountProps = { control: form.control, max: MAX_AMOUNT, placeholder: '0', isOptional: true };

  function saveAmounts(values: NumberFormValues): void {
    const { games, ...amounts } = parseNumberFields(values);
    const counts = games > session.games ? recordGames(session, games) : undefined;
    updatePlaySession(session.id, { ...counts, ...amounts });
    saveHallTerms({ ...session, ...amounts });
    if (endsSession) endPlaySession(session);
    onClose();
  }

  function saveAndChangeMachine(values: NumberFormValues): void {
    saveAmounts(values);
    navigation.navigate('Home', undefined, { pop: true });
    navigation.navigate('PlaySessionSetup', { previousSessionId: session.id });
  }

  function renderAddButton(name: string, step: number): ReactElement {
    const addStep = (): void =>
      form.setValue(name, String((parseNumber(form.getValues(name)) ?? 0) + step), { shouldDirty: true });
    return (
      <Button
        variant="secondary"
        size="small"
        label={formatSignedNumber(step)}
        isRepeatable
        onPress={addStep}
        className="min-w-20"
      />
    );
  }

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: endsSession ? 'payout' : 'investment' }}
      title={t('playSessions.money')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={
        <>
          {endsSession && (
            <Button
              variant="secondary"
              size="small"
              icon="swap-horizontal"
              label={t('playSessions.endAndMove')}
              onPress={form.handleSubmit(saveAndChangeMachine)}
            />
          )}
          <Button
            label={t(endsSession ? 'playSessions.end' : 'common.save')}
            onPress={form.handleSubmit(saveAmounts)}
          />
        </>
      }
    >
      <KeypadField
        {...amountProps}
        name="investment"
        label={t('playSessions.cashInvestment')}
        accessory={renderAddButton('investment', CASH_STEP_YEN)}
      />
      <KeypadField
        {...amountProps}
        name="investmentMedals"
        label={t(`playSessions.${session.machineKind}Banked`)}
        accessory={renderAddButton('investmentMedals', Math.round(session.lendingRate))}
      />
      <KeypadField {...amountProps} name="payout" label={t(`playSessions.${session.machineKind}Payout`)} />
      <BalancePreview session={session} control={form.control} />
      {endsSession && (
        <KeypadField {...amountProps} name="games" label={gamesLabel} min={session.games} max={MAX_GAMES} />
      )}
      <RateFields form={form} machineKind={session.machineKind} />
    </KeypadSheet>
  );
}
