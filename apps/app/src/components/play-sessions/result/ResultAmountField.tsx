import { MAX_AMOUNT } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, KeypadField, type NumberFormValues } from '@/components/ui';
import type { MachineKind } from '@/utils/play-sessions/play-session';

const UNITS = ['yen', 'medals'] as const;

type ResultAmountFieldProps = {
  form: UseFormReturn<NumberFormValues>;
  name: 'investment' | 'payout';
  machineKind: MachineKind;
};

/** An amount and the choice of its unit. */
export function ResultAmountField({
  form: { control, setValue },
  name,
  machineKind,
}: ResultAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const selectedUnit = useWatch({ control, name: `${name}Unit` });
  const label = t(`money.${name}`);
  return (
    <View className="flex-1">
      <KeypadField control={control} name={name} label={label} placeholder="0" max={MAX_AMOUNT} isOptional />
      <View role="tablist" className="flex-row flex-wrap gap-x-1">
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            role="tab"
            label={t(unit === 'yen' ? 'money.yenUnit' : `money.${machineKind}Unit`)}
            isSelected={unit === selectedUnit}
            onPress={() => setValue(`${name}Unit`, unit, { shouldDirty: true })}
          />
        ))}
      </View>
    </View>
  );
}
