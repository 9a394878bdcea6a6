import {
  countCharacters,
  hasControlCharacters,
  MAX_HALL_ADDRESS_LENGTH,
  MAX_HALL_NAME_LENGTH,
  parseAddress,
  type Prefecture,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Position } from '@/adapters/location';
import type { Station } from '@/api/generated/client';
import { PrefectureSheet } from '@/components/halls/PrefectureSheet';
import { Card, ScreenScrollView, SelectRow, TextField } from '@/components/ui';
import { useHallSuggestion } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { useLanguage } from '@/hooks/use-language';
import { getPrefectureName } from '@/utils/halls/place-names';
import { HallPositionField } from './HallPositionField';
import { ReviewNote } from './ReviewNote';
import { SuggestionFormLayout } from './SuggestionFormLayout';

type NewHallValues = {
  name: string;
  prefecture: Prefecture | null;
  address: string;
  position: Position | Station | null;
};

type NewHallFormProps = { initialName: string };

export function NewHallForm({ initialName }: NewHallFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const suggestion = useHallSuggestion();
  const [isChoosingPrefecture, setIsChoosingPrefecture] = useState(false);
  const { control, handleSubmit } = useForm<NewHallValues>({
    defaultValues: { name: initialName, prefecture: null, address: '', position: null },
  });
  const { isDirty, errors } = useFormState({ control });

  function validateText(text: string, max: number): string | true {
    const length = countCharacters(text.trim());
    if (length === 0) return t('hallSuggestions.required');
    if (hasControlCharacters(text.trim())) return t('hallSuggestions.controlCharacters');
    return length <= max || t('common.textTooLong', { max, length });
  }

  function validateAddress(text: string, values: NewHallValues): string | true {
    const { prefecture, locality } = parseAddress(text, values.prefecture);
    if (locality === '') return t('hallSuggestions.required');
    if (!prefecture) return t('hallSuggestions.prefectureRequired');
    if (values.prefecture && values.prefecture !== prefecture) return t('hallSuggestions.addressMismatch');
    return validateText(prefecture + locality, MAX_HALL_ADDRESS_LENGTH);
  }

  const { field: nameField } = useController({
    control,
    name: 'name',
    rules: { validate: (text) => validateText(text, MAX_HALL_NAME_LENGTH) },
  });
  const { field: prefectureField } = useController({
    control,
    name: 'prefecture',
    rules: { deps: 'address' },
  });
  const { field: addressField } = useController({
    control,
    name: 'address',
    rules: { validate: validateAddress },
  });
  const { field: positionField } = useController({
    control,
    name: 'position',
    rules: { required: t('hallSuggestions.positionRequired') },
  });

  function sendHall({ name, position, ...values }: NewHallValues): void {
    const { prefecture, locality } = parseAddress(values.address, values.prefecture);
    if (!prefecture || !position) return;
    suggestion.mutate({
      kind: 'newHall',
      name: name.trim(),
      prefecture,
      address: prefecture + locality,
      lat: position.lat,
      lng: position.lng,
      accuracyM: 'accuracyM' in position ? position.accuracyM : null,
    });
  }

  return (
    <SuggestionFormLayout suggestion={suggestion} hasInput={isDirty} onSubmit={handleSubmit(sendHall)}>
      <ScreenScrollView>
        <TextField
          label={t('hallSuggestions.hallName')}
          value={nameField.value}
          onChangeText={nameField.onChange}
          error={errors.name?.message}
          autoCorrect={false}
        />
        <Card className="px-3 py-0.5">
          <SelectRow
            label={t('halls.prefecture')}
            value={
              prefectureField.value
                ? getPrefectureName(prefectureField.value, language)
                : t('halls.choosePrefecture')
            }
            onPress={() => setIsChoosingPrefecture(true)}
          />
        </Card>
        <TextField
          label={t('hallSuggestions.address')}
          placeholder={t('hallSuggestions.addressHint')}
          value={addressField.value}
          onChangeText={addressField.onChange}
          error={errors.address?.message}
          autoCorrect={false}
        />
        <HallPositionField
          value={positionField.value}
          error={errors.position?.message}
          onChange={positionField.onChange}
        />
        <ReviewNote />
      </ScreenScrollView>
      {isChoosingPrefecture && (
        <PrefectureSheet
          value={prefectureField.value ?? undefined}
          isRequired
          onSelect={prefectureField.onChange}
          onClose={() => setIsChoosingPrefecture(false)}
        />
      )}
    </SuggestionFormLayout>
  );
}
