import type { MachineModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelPickerSheet } from '@/components/models/ModelPickerSheet';
import { Chip } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';

type ModelFilterChipProps = {
  model: MachineModel | undefined;
  onChange: (modelId: string | undefined) => void;
};

/** Floats over the map, below the search bar. */
export function ModelFilterChip({ model, onChange }: ModelFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="absolute left-4 top-14 max-w-[70%]">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-surface" />
      <Chip
        icon="funnel"
        label={model ? getShortModelName(model, language) : t('halls.filterByModel')}
        isSelected={model !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModelPickerSheet
          onClear={model && (() => onChange(undefined))}
          onSelect={({ modelId }) => onChange(modelId ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
