import { calculateBalance } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Button, KeypadSheet, type NumberFormValues } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { saveResultSession } from '@/stores/play-sessions/play-sessions';
import { createResultValues, readResultValues } from '@/utils/balance/result-form';
import { formatStartDate } from '@/utils/play-sessions/format-start-time';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { RateFields } from '../RateFields';
import { ResultAmountField } from './ResultAmountField';
import { ResultChips } from './ResultChips';

type ResultSheetProps = {
  /** A stored result, or the blank one that a save adds. */
  result: PlaySession;
  /** Adds a second button, which saves without closing. */
  onAddAnother?: (savedResult: PlaySession) => void;
  onClose: () => void;
};

/** Edits a result that has no counter. At least one of its two amounts is required. */
export function ResultSheet({ result, onAddAnother, onClose }: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [changes, setChanges] = useState<Partial<PlaySession>>();
  const draft = { ...result, ...changes };
  const form = useForm<NumberFormValues>({ defaultValues: createResultValues(result) });
  const { control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const amounts = useWatch({ control, compute: readResultValues });
  const usesMedals = useWatch({ control, name: ['investmentUnit', 'payoutUnit'] }).includes('medals');
  const hasRates = amounts.lendingRate > 0 && amounts.exchangeRate > 0;

  function changeDraft(fields: Partial<PlaySession>): void {
    const nextDraft = { ...draft, ...fields };
    setChanges({ ...changes, ...fields });

    const isKindChanged = nextDraft.machineKind !== draft.machineKind;
    const areRatesTyped = dirtyFields.lendingRate || dirtyFields.exchangeRate;
    if (!isKindChanged && (nextDraft.hallId === draft.hallId || areRatesTyped)) return;
    const { lendingRate, exchangeRate } = getHallDefaults(
      nextDraft,
      isKindChanged || !hasRates ? undefined : amounts,
    );
    form.setValue('lendingRate', String(lendingRate));
    form.setValue('exchangeRate', String(exchangeRate));
  }

  function saveResult(values: NumberFormValues, onSaved: (savedResult: PlaySession) => void): void {
    if (values.investment === '' && values.payout === '') {
      form.setError('investment', { message: t('common.numberRequired') });
      return;
    }
    const savedResult = { ...draft, ...readResultValues(values) };
    saveResultSession(savedResult);
    onSaved(savedResult);
  }

  const footer = (
    <View className="flex-row gap-2">
      {onAddAnother && (
        <Button
          variant="secondary"
          label={t('balance.addAnother')}
          onPress={form.handleSubmit((values) => saveResult(values, onAddAnother))}
          className="flex-1"
        />
      )}
      <Button
        label={t('common.save')}
        onPress={form.handleSubmit((values) => saveResult(values, onClose))}
        className="flex-1"
      />
    </View>
  );

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'investment' }}
      title={formatStartDate(draft, language)}
      headerAccessory={hasRates && <BalanceText yen={calculateBalance(amounts).balanceYen} />}
      onClose={onClose}
      hasUnsavedInput={isDirty || changes !== undefined}
      footer={footer}
    >
      <View>
        <View className="flex-row gap-2">
          <ResultAmountField form={form} name="investment" machineKind={draft.machineKind} />
          <ResultAmountField form={form} name="payout" machineKind={draft.machineKind} />
        </View>
        <ResultChips result={draft} onChange={changeDraft} />
      </View>
      {(usesMedals || !hasRates) && <RateFields form={form} machineKind={draft.machineKind} />}
    </KeypadSheet>
  );
}
