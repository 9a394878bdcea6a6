import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, SelectRow } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import { ModelPickerSheet, type ModelPickerSheetProps } from './ModelPickerSheet';

type ModelFieldProps = Omit<ModelPickerSheetProps, 'onClose'> & {
  modelId?: string | null;
  /** Identifies the model in place of `modelId`. It may name a machine outside the catalogue. */
  modelName?: string;
  label?: string;
  error?: string;
};

/** Shows the chosen model and opens the picker. */
export function ModelField({
  modelId,
  modelName,
  label,
  error,
  onClear,
  ...props
}: ModelFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const model = useModels().find(({ id, name }) => id === modelId || name === modelName);
  const [isOpen, setIsOpen] = useState(false);
  const name = model ? getShortModelName(model, language) : modelName;

  return (
    <>
      <SelectRow
        label={label ?? t('models.field')}
        value={name || t('models.noSelection')}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      {isOpen && (
        <ModelPickerSheet {...props} onClear={name ? onClear : undefined} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
