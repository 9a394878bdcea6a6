import type { ReactElement } from 'react';
import { useController, useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, TextField } from '@/components/ui';
import { parseTypedTime } from '@/utils/halls/parse-typed-time';
import { SuggestionSheet, type HallSheetProps } from './SuggestionSheet';

const COMMON_TIMES = { openTime: ['09:00', '10:00'], closeTime: ['22:45', '23:00'] };

type HoursValues = Record<keyof typeof COMMON_TIMES, string>;

type TimeFieldProps = { control: Control<HoursValues>; name: keyof HoursValues };

function TimeField({ control, name }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();

  function validateTime(text: string, { openTime }: HoursValues): string | true {
    const parsedTime = parseTypedTime(text);
    if (parsedTime === undefined) return t('hallSuggestions.timeInvalid');
    return name === 'openTime' || parsedTime !== parseTypedTime(openTime) || t('hallSuggestions.equalTimes');
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateTime, deps: 'closeTime' },
  });
  const { value, onChange } = field;
  const time = parseTypedTime(value);
  return (
    <TextField
      label={t(`hallSuggestions.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={() => onChange(time ?? value)}
      error={fieldState.error?.message}
      placeholder="--:--"
      inputMode="numeric"
      selectTextOnFocus
      isNumeric
      accessory={COMMON_TIMES[name].map((commonTime) => (
        <Chip
          key={commonTime}
          label={commonTime}
          isSelected={commonTime === time}
          onPress={() => onChange(commonTime)}
        />
      ))}
    />
  );
}

export function HoursSheet({ hall, onClose }: HallSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<HoursValues>({
    defaultValues: { openTime: hall.openTime ?? '', closeTime: hall.closeTime ?? '' },
  });
  const { isDirty } = useFormState({ control });
  return (
    <SuggestionSheet
      title={t('halls.hours')}
      hasUnsavedInput={isDirty}
      onSubmit={(sendChange) =>
        void handleSubmit((values) => {
          const [openTime, closeTime] = [values.openTime, values.closeTime].map(parseTypedTime);
          if (openTime && closeTime) sendChange({ kind: 'hours', hallId: hall.id, openTime, closeTime });
        })()
      }
      onClose={onClose}
    >
      <View className="gap-3">
        <TimeField control={control} name="openTime" />
        <TimeField control={control} name="closeTime" />
      </View>
    </SuggestionSheet>
  );
}
