import { calculateBalance, MAX_AMOUNT } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeypadField, SelectRow, Stat, type NumberFormValues } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { readAmountValues } from '@/utils/balance/amount-form';
import { formatNumber, formatSignedNumber, formatSignedYen, NO_VALUE } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { RateFields } from './RateFields';

type AmountFieldsProps = {
  session: PlaySession;
  /** Holds the result of createAmountValues. */
  form: UseFormReturn<NumberFormValues>;
  hasReceivedYen: boolean;
};

/** A session's amounts and rates for a KeypadSheet, with their result as they are typed. */
export function AmountFields({ session, form, hasReceivedYen }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { machineKind } = session;
  const [isEditingRates, setIsEditingRates] = useState(false);
  const typedAmounts = useWatch({ control, compute: (values) => readAmountValues(session, values) });
  const amounts = hasReceivedYen ? typedAmounts : { ...typedAmounts, receivedYen: undefined };
  const balance = amounts.lendingRate > 0 && amounts.exchangeRate > 0 ? calculateBalance(amounts) : undefined;
  const isMedalCountKnown = amounts.payout > 0 || !amounts.receivedYen;

  function renderField(name: string, label: string, placeholder = 0): ReactElement {
    return (
      <KeypadField
        control={control}
        name={name}
        label={label}
        placeholder={formatNumber(placeholder)}
        max={MAX_AMOUNT}
        isOptional
        className="flex-1"
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {renderField('investment', t('money.cashField'))}
        {renderField('payout', t(`money.${machineKind}Held`), amounts.payout)}
      </View>
      <View className="flex-row gap-2">
        {hasReceivedYen && renderField('receivedYen', t('money.receivedYen'), balance?.payoutYen)}
        <View className="flex-1 flex-row flex-wrap content-center gap-x-3 pl-3">
          <Stat
            label={t('money.balance')}
            value={balance ? formatSignedYen(balance.balanceYen) : NO_VALUE}
            color={getSignColor(balance?.balanceYen ?? 0)}
            className="grow"
          />
          <Stat
            label={t(`money.${machineKind}Diff`)}
            value={balance && isMedalCountKnown ? formatSignedNumber(balance.medalDiff) : NO_VALUE}
            className="grow"
          />
        </View>
      </View>
      <View className="flex-row gap-2">
        {renderField('replayedMedals', t(`money.${machineKind}Replayed`))}
        {renderField('investmentMedals', t(`money.${machineKind}Carried`))}
      </View>
      {isEditingRates ? (
        <RateFields form={form} machineKind={machineKind} />
      ) : (
        <SelectRow
          label={t('money.rates')}
          value={t(`money.${machineKind}Rates`, {
            lendingRate: amounts.lendingRate,
            exchangeRate: amounts.exchangeRate,
          })}
          onPress={() => setIsEditingRates(true)}
        />
      )}
    </View>
  );
}
