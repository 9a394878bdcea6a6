import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useModel } from '@/hooks/models/use-models';
import { getModelName } from '@/i18n/catalog-labels';
import { ModelPickerSheet } from './ModelPickerSheet';

type ModelFieldProps = { value: string | null; onChange: (modelId: string | null) => void };

/** An optional choice of one catalogued model. */
export function ModelField({ value, onChange }: ModelFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const model = useModel(value);
  const [isOpen, setIsOpen] = useState(false);

  function selectModelId(modelId: string | null): void {
    setIsOpen(false);
    onChange(modelId);
  }

  return (
    <>
      <SelectRow
        label={t('models.field')}
        value={model ? getModelName(model, language) : t('models.noSelection')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModelPickerSheet
          hasSelection={value !== null}
          onSelect={selectModelId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
