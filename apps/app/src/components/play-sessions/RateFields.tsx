import { parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, KeypadField, type NumberFormValues } from '@/components/ui';
import type { MachineKind } from '@/utils/play-sessions/play-session';

const MAX_RATE = 10_000;

const COMMON_RATES: Record<MachineKind, { lendingRate: number[]; exchangeRate: number[] }> = {
  slot: { lendingRate: [50, 47, 46, 200], exchangeRate: [5, 5.6, 20] },
  pachinko: { lendingRate: [250, 1000], exchangeRate: [25, 28, 100] },
};

type RateFieldsProps = { form: UseFormReturn<NumberFormValues>; machineKind: MachineKind };

export function RateFields({ form: { control, setValue }, machineKind }: RateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control });

  /** No hall pays more for a medal than it charges, so such rates would turn breaking even into a win. */
  function findExchangeError(exchangeRate: number, formValues: NumberFormValues): string | undefined {
    const minRate = (parseNumber(formValues.lendingRate) ?? 0) / 10;
    return exchangeRate < minRate ? t('playSessions.exchangeBelowLending', { minRate }) : undefined;
  }

  function renderPresets(name: 'lendingRate' | 'exchangeRate'): ReactElement {
    const chips = COMMON_RATES[machineKind][name].map((rate) => (
      <Chip
        key={rate}
        label={String(rate)}
        isSelected={parseNumber(values[name] ?? '') === rate}
        onPress={() => setValue(name, String(rate), { shouldDirty: true, shouldValidate: true })}
      />
    ));
    return <View className="flex-row gap-1.5">{chips}</View>;
  }

  return (
    <>
      <KeypadField
        control={control}
        name="lendingRate"
        label={t(`playSessions.${machineKind}LendingRate`)}
        min={1}
        max={MAX_RATE}
        isDecimal
        accessory={renderPresets('lendingRate')}
      />
      <KeypadField
        control={control}
        name="exchangeRate"
        label={t(`playSessions.${machineKind}ExchangeRate`)}
        min={1}
        max={MAX_RATE}
        isDecimal
        findError={findExchangeError}
        accessory={renderPresets('exchangeRate')}
      />
    </>
  );
}
