import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeypadSheet, Button, Chip, KeypadField, Text, type NumberFormValues } from '@/components/ui';
import { useLossLimit } from '@/hooks/calm-chat/use-loss-limit';
import { removeLossLimit, setLossLimit } from '@/stores/calm-chat/loss-limit';
import { formatYen } from '@/utils/format-number';
import { parseNumberFields } from '@/utils/parse-number-fields';

const MIN_LIMIT_YEN = 100;
const MAX_LIMIT_YEN = 1_000_000;
const PRESETS_YEN = [5000, 10_000, 20_000];

type LossLimitSheetProps = { onClose: () => void };

export function LossLimitSheet({ onClose }: LossLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const limitYen = useLossLimit();
  const form = useForm<NumberFormValues>({ defaultValues: { limitYen: String(limitYen ?? '') } });
  const { isDirty } = useFormState({ control: form.control });

  function saveLimit(values: NumberFormValues): void {
    setLossLimit(parseNumberFields(values).limitYen);
    onClose();
  }

  function removeLimit(): void {
    removeLossLimit();
    onClose();
  }

  const footer = (
    <>
      <Button label={t('common.save')} onPress={form.handleSubmit(saveLimit)} />
      {limitYen !== undefined && (
        <Button variant="plain" size="small" label={t('calm.removeLimit')} onPress={removeLimit} />
      )}
    </>
  );

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'limitYen' }}
      title={t('calm.lossLimit')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={footer}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('calm.lossLimitBody')}
      </Text>
      <KeypadField
        control={form.control}
        name="limitYen"
        label={t('calm.limitAmount')}
        min={MIN_LIMIT_YEN}
        max={MAX_LIMIT_YEN}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {PRESETS_YEN.map((yen) => (
          <Chip
            key={yen}
            label={formatYen(yen)}
            onPress={() =>
              form.setValue('limitYen', String(yen), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
    </KeypadSheet>
  );
}
