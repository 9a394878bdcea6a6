import {
  countCharacters,
  hasControlCharacters,
  MAX_INSTALLED_MODEL_NAME_LENGTH,
  MAX_MACHINE_COUNT,
  normalizeModelName,
  parseNumber,
  resolveInstalledModels,
} from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InstalledModel } from '@/api/generated/client';
import { ModelField } from '@/components/models/ModelField';
import { BottomSheet, Button, NumberField, type NumberFormValues } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';

type InstalledModelSheetProps = {
  /** Has an empty name when a model is being added. */
  entry: InstalledModel;
  otherEntries: InstalledModel[];
  onSave: (entry: InstalledModel) => void;
  onClose: () => void;
};

export function InstalledModelSheet({
  entry,
  otherEntries,
  onSave,
  onClose,
}: InstalledModelSheetProps): ReactElement {
  const { t } = useTranslation();
  const models = useModels();
  const { control, handleSubmit } = useForm<NumberFormValues>({
    defaultValues: { modelName: entry.modelName, units: String(entry.units ?? '') },
  });
  const { isDirty } = useFormState({ control });

  function resolveEntry(modelName: string, units: number | null): InstalledModel {
    return resolveInstalledModels([{ modelId: null, modelName: modelName.trim(), units }], models)[0];
  }

  function validateName(modelName: string): string | true {
    const name = normalizeModelName(resolveEntry(modelName, null).modelName);
    if (name === '') return t('hallSuggestions.required');
    if (hasControlCharacters(modelName.trim())) return t('hallSuggestions.controlCharacters');
    const length = countCharacters(modelName.trim());
    if (length > MAX_INSTALLED_MODEL_NAME_LENGTH)
      return t('common.textTooLong', { max: MAX_INSTALLED_MODEL_NAME_LENGTH, length });
    return (
      otherEntries.every((other) => normalizeModelName(other.modelName) !== name) ||
      t('hallSuggestions.duplicateModel')
    );
  }

  const { field, fieldState } = useController({
    control,
    name: 'modelName',
    rules: { validate: validateName },
  });
  const saveEntry = handleSubmit(({ modelName, units }) =>
    onSave(resolveEntry(modelName, parseNumber(units))),
  );

  return (
    <BottomSheet
      title={t(entry.modelName === '' ? 'hallSuggestions.addModel' : 'common.change')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={saveEntry} />}
    >
      <ModelField
        label={t('hallAnalysis.modelName')}
        modelName={field.value}
        error={fieldState.error?.message}
        allowsUnlisted
        onSelect={({ modelName }) => field.onChange(modelName)}
      />
      <NumberField
        control={control}
        name="units"
        label={t('hallSuggestions.units')}
        placeholder={t('hallAnalysis.optional')}
        min={1}
        max={MAX_MACHINE_COUNT}
        isOptional
      />
    </BottomSheet>
  );
}
