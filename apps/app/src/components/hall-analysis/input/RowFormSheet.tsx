import {
  MAX_BONUS_COUNT,
  MAX_DIFF,
  MAX_GAMES,
  MAX_UNIT_NUMBER,
  parseNumber,
  type HallRow,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelField } from '@/components/models/ModelField';
import { Button, Chip, KeypadField, KeypadSheet, Text, type NumberFormValues } from '@/components/ui';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { showToast } from '@/utils/toast';

function createFormValues(previousRow: HallRow | undefined): NumberFormValues {
  return { unit: previousRow ? String(previousRow.unit + 1) : '', games: '', diff: '', big: '', reg: '' };
}

type RowFormSheetProps = {
  previousRow: HallRow | undefined;
  /** The rows of the day that the form adds to. */
  existingRows: HallRow[];
  onAdd: (row: HallRow) => void;
  onClose: () => void;
};

/**
 * Stays open after a row is added, and prefills the next unit number and the same model. A unit number that is in
 * `existingRows` defaults to that row's model.
 */
export function RowFormSheet({ previousRow, existingRows, onAdd, onClose }: RowFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<NumberFormValues>({ defaultValues: createFormValues(previousRow) });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [chosenModelName, setChosenModelName] = useState<string>();
  const [isNegative, setIsNegative] = useState(false);
  const typedUnit = parseNumber(useWatch({ control, name: 'unit' }));
  const existingRow = existingRows.find(({ unit }) => unit === typedUnit);
  const modelName = chosenModelName ?? (existingRow ?? previousRow)?.modelName ?? '';

  function addRow(values: NumberFormValues): void {
    const { unit, games, big, reg } = parseNumberFields(values);
    if (big + reg > games) {
      form.setError('games', { message: t('hallInput.bonusesExceedGames') });
      return;
    }
    const diff = parseNumber(values.diff);
    const row: HallRow = {
      unit,
      modelName: modelName.trim(),
      games,
      diff: diff && isNegative ? -diff : diff,
      big: parseNumber(values.big) ?? undefined,
      reg: parseNumber(values.reg) ?? undefined,
    };
    onAdd(row);
    form.reset(createFormValues(row));
    setChosenModelName(undefined);
    setIsNegative(false);
    showToast('success', t('hallInput.rowAdded', { unit }));
  }

  function renderField(name: 'unit' | 'games' | 'big' | 'reg', max: number): ReactElement {
    return (
      <KeypadField
        control={control}
        name={name}
        label={t(`hallAnalysis.${name}`)}
        max={max}
        isIdentifier={name === 'unit'}
        isOptional={name === 'big' || name === 'reg'}
        className="flex-1"
      />
    );
  }

  const footer = (
    <>
      {existingRow && (
        <Text variant="caption" color="warning" className="text-center">
          {t('hallInput.unitExists', { unit: existingRow.unit })}
        </Text>
      )}
      <Button
        icon={existingRow ? 'swap-horizontal' : 'add'}
        label={t(existingRow ? 'hallInput.replace' : 'hallInput.add')}
        onPress={form.handleSubmit(addRow)}
      />
    </>
  );
  return (
    <KeypadSheet
      title={t('hallInput.addRow')}
      form={form}
      initialField={{ name: previousRow ? 'games' : 'unit' }}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={footer}
    >
      <ModelField
        label={t('hallAnalysis.modelName')}
        modelName={modelName}
        kinds={['slot']}
        allowsUnlisted
        onSelect={(selection) => setChosenModelName(selection.modelName)}
        onClear={() => setChosenModelName('')}
      />
      <View className="flex-row gap-2">
        {renderField('unit', MAX_UNIT_NUMBER)}
        {renderField('games', MAX_GAMES)}
      </View>
      <KeypadField
        control={control}
        name="diff"
        label={t('hallAnalysis.diff')}
        max={MAX_DIFF}
        isOptional
        accessory={
          <Chip
            icon={isNegative ? 'remove-circle' : 'ellipse-outline'}
            label={t('hallInput.minus')}
            isSelected={isNegative}
            onPress={() => setIsNegative(!isNegative)}
          />
        }
      />
      <View className="flex-row gap-2">
        {renderField('big', MAX_BONUS_COUNT)}
        {renderField('reg', MAX_BONUS_COUNT)}
      </View>
    </KeypadSheet>
  );
}
