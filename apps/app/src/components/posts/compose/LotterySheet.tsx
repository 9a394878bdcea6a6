import { MAX_LOTTERY_NUMBER, parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LotteryResult } from '@/api/generated/client';
import { Button, KeypadField, KeypadSheet, type NumberFormValues } from '@/components/ui';

export const LOTTERY_FIELDS = ['drawnNumber', 'entrantCount'] as const;

type LotterySheetProps = {
  lottery: LotteryResult | undefined;
  initialField: keyof LotteryResult;
  /** Receives undefined when both numbers are empty. */
  onSave: (lottery: LotteryResult | undefined) => void;
  onClose: () => void;
};

export function LotterySheet({ lottery, initialField, onSave, onClose }: LotterySheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<NumberFormValues>({
    defaultValues: Object.fromEntries(LOTTERY_FIELDS.map((field) => [field, String(lottery?.[field] ?? '')])),
  });
  const { isDirty } = useFormState({ control: form.control });

  function saveLottery(values: NumberFormValues): void {
    const drawnNumber = parseNumber(values.drawnNumber);
    const entrantCount = parseNumber(values.entrantCount);
    onSave(drawnNumber === null && entrantCount === null ? undefined : { drawnNumber, entrantCount });
    onClose();
  }

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: initialField }}
      title={t('feed.lotteryResult')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveLottery)} />}
    >
      <View className="flex-row gap-2">
        {LOTTERY_FIELDS.map((field) => (
          <KeypadField
            key={field}
            isOptional
            control={form.control}
            name={field}
            label={t(`compose.${field}`)}
            min={1}
            max={MAX_LOTTERY_NUMBER}
            className="flex-1"
          />
        ))}
      </View>
    </KeypadSheet>
  );
}
