import { parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, KeypadField, type NumberFormValues } from '@/components/ui';
import { RATE_NAMES } from '@/utils/balance/amount-form';
import { parseNumberFields } from '@/utils/parse-number-fields';
import type { MachineKind } from '@/utils/play-sessions/play-session';

export const MAX_RATE = 10_000;

const PRESETS = {
  slot: [
    { labelKey: 'money.equalRate', lendingRate: 50, exchangeRate: 5 },
    { labelKey: 'money.slotGapRate', lendingRate: 50, exchangeRate: 5.6 },
    { labelKey: 'money.slotRates', lendingRate: 46, exchangeRate: 5.2 },
    { labelKey: 'money.slotLowRate', lendingRate: 200, exchangeRate: 20 },
  ],
  pachinko: [
    { labelKey: 'money.equalRate', lendingRate: 250, exchangeRate: 25 },
    { labelKey: 'money.pachinkoGapRate', lendingRate: 250, exchangeRate: 28 },
    { labelKey: 'money.pachinkoLowRate', lendingRate: 1000, exchangeRate: 100 },
  ],
} as const;

type RateFieldsProps = { form: UseFormReturn<NumberFormValues>; machineKind: MachineKind };

export function RateFields({
  form: { control, setValue, clearErrors },
  machineKind,
}: RateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const rates = useWatch({ control, compute: parseNumberFields });
  const fieldProps = { control, min: 1, max: MAX_RATE, isDecimal: true, className: 'flex-1' };

  /** Rejects an `exchangeRate` that values a medal above its lending price, which would show breaking even as a win. */
  function findExchangeError(exchangeRate: number, formValues: NumberFormValues): string | undefined {
    const minRate = (parseNumber(formValues.lendingRate) ?? 0) / 10;
    return exchangeRate < minRate ? t('money.exchangeBelowLending', { minRate }) : undefined;
  }

  function applyPreset(preset: Record<(typeof RATE_NAMES)[number], number>): void {
    for (const name of RATE_NAMES) setValue(name, String(preset[name]), { shouldDirty: true });
    clearErrors(RATE_NAMES);
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-1.5">
        {PRESETS[machineKind].map(({ labelKey, ...preset }) => (
          <Chip
            key={labelKey}
            label={t(labelKey, preset)}
            isSelected={RATE_NAMES.every((name) => rates[name] === preset[name])}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <KeypadField {...fieldProps} name="lendingRate" label={t(`money.${machineKind}LendingRate`)} />
        <KeypadField
          {...fieldProps}
          name="exchangeRate"
          label={t(`money.${machineKind}ExchangeRate`)}
          findError={findExchangeError}
        />
      </View>
    </View>
  );
}
