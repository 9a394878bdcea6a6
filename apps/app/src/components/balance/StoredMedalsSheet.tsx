import { MAX_AMOUNT } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallField } from '@/components/halls/HallField';
import { MAX_RATE } from '@/components/play-sessions/RateFields';
import { Button, Chip, KeypadField, KeypadSheet, Text, type NumberFormValues } from '@/components/ui';
import { adjustStoredMedals } from '@/stores/balance/stored-medals';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { getStoredMedalCount, type MedalAccount, type StoredMedals } from '@/utils/balance/stored-medals';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';

const MACHINE_KINDS = ['slot', 'pachinko'] as const;

type AccountSelection = Omit<MedalAccount, 'lendingRate'>;

const INITIAL_SELECTION: AccountSelection = { hallId: null, hallName: null, machineKind: 'slot' };

type StoredMedalsSheetProps = {
  /** The current balances. The saved adjustment is the typed count minus the account's current balance. */
  balances: StoredMedals[];
  /** When undefined, the sheet also asks for the hall, machine kind and lending rate. */
  editedBalance?: StoredMedals;
  onClose: () => void;
};

export function StoredMedalsSheet({
  balances,
  editedBalance,
  onClose,
}: StoredMedalsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<AccountSelection>(editedBalance ?? INITIAL_SELECTION);
  const form = useForm<NumberFormValues>({
    defaultValues: {
      medalCount: editedBalance && editedBalance.medalCount > 0 ? String(editedBalance.medalCount) : '',
      lendingRate: String((editedBalance ?? getHallDefaults(selection)).lendingRate),
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const { machineKind } = selection;

  function changeSelection(changes: Partial<AccountSelection>): void {
    const nextSelection = { ...selection, ...changes };
    setSelection(nextSelection);
    if (!dirtyFields.lendingRate || nextSelection.machineKind !== machineKind)
      form.resetField('lendingRate', { defaultValue: String(getHallDefaults(nextSelection).lendingRate) });
  }

  function saveBalance(values: NumberFormValues): void {
    const { medalCount, lendingRate } = parseNumberFields(values);
    const account = { ...selection, lendingRate };
    adjustStoredMedals(account, medalCount - getStoredMedalCount(balances, account));
    onClose();
  }

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'medalCount' }}
      title={editedBalance?.hallName ?? t('balance.storedMedals')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveBalance)} />}
    >
      <View className="flex-row gap-2">
        <KeypadField
          control={control}
          name="medalCount"
          label={t(`money.${machineKind}Stored`)}
          max={MAX_AMOUNT}
          className="flex-1"
        />
        {!editedBalance && (
          <KeypadField
            control={control}
            name="lendingRate"
            label={t(`money.${machineKind}LendingRate`)}
            min={1}
            max={MAX_RATE}
            isDecimal
            className="flex-1"
          />
        )}
      </View>
      {editedBalance ? (
        <Text variant="caption" color="textTertiary">
          {t('balance.correctionHint')}
        </Text>
      ) : (
        <View>
          <HallField
            value={getHallReference(selection)}
            onChange={(hall) => changeSelection({ hallId: hall?.id ?? null, hallName: hall?.name ?? null })}
            allowsPrivateHall
            isOptional
          />
          <View className="flex-row gap-2">
            {MACHINE_KINDS.map((kind) => (
              <Chip
                key={kind}
                label={t(`playSessions.${kind}`)}
                isSelected={kind === machineKind}
                onPress={() => changeSelection({ machineKind: kind })}
              />
            ))}
          </View>
        </View>
      )}
    </KeypadSheet>
  );
}
