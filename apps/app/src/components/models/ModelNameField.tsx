import { MAX_HALL_MODEL_NAME_LENGTH, searchModels } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, TextField } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useModels } from '@/hooks/models/use-models';
import { getModelName } from '@/i18n/catalog-labels';

const MAX_SUGGESTIONS = 3;

type ModelNameFieldProps = {
  label: string;
  value: string;
  error?: string;
  includesPachinko?: boolean;
  onChange: (modelName: string) => void;
};

/** Accepts any name, and suggests the catalogue's. */
export function ModelNameField({
  label,
  value,
  error,
  includesPachinko = false,
  onChange,
}: ModelNameFieldProps): ReactElement {
  const language = useLanguage();
  const models = useModels().filter(({ kind }) => includesPachinko || kind === 'slot');
  const names =
    value.trim() === '' ? [] : searchModels(models, value).map((model) => getModelName(model, language));
  const suggestions = names.includes(value) ? [] : names.slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <TextField
        label={label}
        value={value}
        error={error}
        onChangeText={onChange}
        maxLength={MAX_HALL_MODEL_NAME_LENGTH}
        autoCorrect={false}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((name) => (
          <Chip key={name} label={name} onPress={() => onChange(name)} />
        ))}
      </View>
    </View>
  );
}
