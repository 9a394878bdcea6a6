import {
  MAX_BONUS_COUNT,
  MAX_DIFF,
  MAX_GAMES,
  MAX_UNIT_NUMBER,
  parseNumber,
  type HallRow,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelField } from '@/components/models/ModelField';
import { BottomSheet, Button, Chip, NumberField, type NumberFormValues } from '@/components/ui';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { showToast } from '@/utils/toast';

function createFormValues(previousRow: HallRow | undefined): NumberFormValues {
  return { unit: previousRow ? String(previousRow.unit + 1) : '', games: '', diff: '', big: '', reg: '' };
}

type RowFormSheetProps = {
  previousRow: HallRow | undefined;
  onAdd: (row: HallRow) => void;
  onClose: () => void;
};

/** Stays open after each row, prepared for the next unit of the same model. */
export function RowFormSheet({ previousRow, onAdd, onClose }: RowFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setError } = useForm<NumberFormValues>({
    defaultValues: createFormValues(previousRow),
  });
  const { isDirty } = useFormState({ control });
  const [modelName, setModelName] = useState(previousRow?.modelName ?? '');
  // The numeric keypad has no minus key on iOS.
  const [isNegative, setIsNegative] = useState(false);

  function addRow(values: NumberFormValues): void {
    const { unit, games, big, reg } = parseNumberFields(values);
    if (big + reg > games) {
      setError('games', { message: t('hallAnalysis.bonusesExceedGames') });
      return;
    }
    const diff = parseNumber(values.diff);
    const row: HallRow = {
      unit,
      modelName: modelName.trim(),
      games,
      diff: diff && isNegative ? -Math.abs(diff) : diff,
      big: parseNumber(values.big) ?? undefined,
      reg: parseNumber(values.reg) ?? undefined,
    };
    onAdd(row);
    reset(createFormValues(row));
    setIsNegative(false);
    showToast('success', t('hallAnalysis.rowAdded', { unit }));
  }

  return (
    <BottomSheet
      title={t('hallAnalysis.addRow')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button icon="add" label={t('hallAnalysis.add')} onPress={handleSubmit(addRow)} />}
    >
      <ModelField
        label={t('hallAnalysis.modelName')}
        modelName={modelName}
        kinds={['slot']}
        allowsUnlisted
        onSelect={(selection) => setModelName(selection.modelName)}
        onClear={() => setModelName('')}
      />
      <View className="flex-row gap-2">
        <NumberField
          control={control}
          name="unit"
          label={t('hallAnalysis.unit')}
          max={MAX_UNIT_NUMBER}
          className="flex-1"
        />
        <NumberField
          control={control}
          name="games"
          label={t('hallAnalysis.games')}
          max={MAX_GAMES}
          className="flex-1"
        />
      </View>
      <NumberField
        control={control}
        name="diff"
        label={t('hallAnalysis.diff')}
        min={-MAX_DIFF}
        max={MAX_DIFF}
        isOptional
        accessory={
          <Chip
            icon={isNegative ? 'remove-circle' : 'ellipse-outline'}
            label={t('hallAnalysis.minus')}
            isSelected={isNegative}
            onPress={() => setIsNegative(!isNegative)}
          />
        }
      />
      <View className="flex-row gap-2">
        {(['big', 'reg'] as const).map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`hallAnalysis.${name}`)}
            placeholder={t('hallAnalysis.optional')}
            max={MAX_BONUS_COUNT}
            isOptional
            className="flex-1"
          />
        ))}
      </View>
    </BottomSheet>
  );
}
