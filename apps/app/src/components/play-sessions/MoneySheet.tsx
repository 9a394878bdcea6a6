import { SETTLEMENTS, type Settlement } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, KeypadSheet, type NumberFormValues } from '@/components/ui';
import { saveHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { createAmountValues, readAmountValues } from '@/utils/balance/amount-form';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { AmountFields } from './AmountFields';

type MoneySheetProps = {
  session: PlaySession;
  onSave: (changes: Partial<PlaySession>) => void;
  onClose: () => void;
};

export function MoneySheet({ session, onSave, onClose }: MoneySheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<NumberFormValues>({ defaultValues: createAmountValues(session) });
  const { isDirty } = useFormState({ control: form.control });
  const isEnded = session.status === 'ended';
  const storedSettlement = isEnded ? (session.settlement ?? 'exchange') : undefined;
  const [settlement, setSettlement] = useState<Settlement | undefined>(storedSettlement);

  function saveAmounts(values: NumberFormValues): void {
    const amounts = readAmountValues(
      session,
      settlement === 'exchange' ? values : { ...values, receivedYen: '' },
    );
    onSave({ ...amounts, settlement });
    saveHallDefaults({ ...session, ...amounts });
    onClose();
  }

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'payout' }}
      title={t('money.title')}
      onClose={onClose}
      hasUnsavedInput={isDirty || settlement !== storedSettlement}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveAmounts)} />}
    >
      {isEnded && (
        <View className="flex-row flex-wrap gap-x-2">
          {SETTLEMENTS.map((value) => (
            <Chip
              key={value}
              label={t(value === 'store' ? `money.${session.machineKind}Store` : `money.${value}`)}
              isSelected={value === settlement}
              onPress={() => setSettlement(value)}
            />
          ))}
        </View>
      )}
      <AmountFields session={session} form={form} hasReceivedYen={settlement === 'exchange'} />
    </KeypadSheet>
  );
}
