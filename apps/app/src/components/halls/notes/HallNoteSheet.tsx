import {
  countCharacters,
  MAX_HALL_NOTE_FIELD_LENGTH,
  MAX_HALL_NOTE_TEXT_LENGTH,
  MAX_HALL_NOTE_URL_LENGTH,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HallNote } from '@/api/generated/client';
import { BottomSheet, Button, ConfirmSheet, TextField, type TextFieldProps } from '@/components/ui';
import { hallNoteCollection } from '@/stores/halls/hall-notes';
import { parseWebUrl } from '@/utils/halls/hall-note';
import { parseTypedTime } from '@/utils/halls/parse-typed-time';
import { EventDigitsField } from './EventDigitsField';

type TextFieldName = 'otherEventDays' | 'lotteryTime' | 'rates' | 'dataUrl' | 'text';

type NoteValues = Record<TextFieldName, string> & Pick<HallNote, 'eventDayDigits'>;

type NoteFieldProps = TextFieldProps & {
  control: Control<NoteValues>;
  name: TextFieldName;
  max?: number;
  /** Not called for an empty field. */
  validate?: (text: string) => string | true;
};

function NoteField({
  control,
  name,
  max = MAX_HALL_NOTE_FIELD_LENGTH,
  validate,
  ...props
}: NoteFieldProps): ReactElement {
  const { t } = useTranslation();

  function validateText(text: string): string | true {
    const length = countCharacters(text.trim());
    if (length > max) return t('common.textTooLong', { max, length });
    return length === 0 || (validate?.(text) ?? true);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

type HallNoteSheetProps = { note: HallNote; isStored: boolean; onClose: () => void };

export function HallNoteSheet({ note, isStored, onClose }: HallNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit } = useForm<NoteValues>({
    defaultValues: { ...note, lotteryTime: note.lotteryTime ?? '', dataUrl: note.dataUrl ?? '' },
  });
  const { isDirty } = useFormState({ control });
  const { field: digitsField } = useController({ control, name: 'eventDayDigits' });

  function deleteNote(): void {
    void hallNoteCollection.remove(note.id);
    onClose();
  }

  function saveNote(values: NoteValues): void {
    const fields = {
      eventDayDigits: values.eventDayDigits,
      otherEventDays: values.otherEventDays.trim(),
      lotteryTime: parseTypedTime(values.lotteryTime) ?? null,
      rates: values.rates.trim(),
      dataUrl: parseWebUrl(values.dataUrl) ?? null,
      text: values.text.trim(),
    };
    if (Object.values(fields).every((value) => !value?.length)) return deleteNote();
    void hallNoteCollection.save({ ...note, ...fields });
    onClose();
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        title={t('myHall.deleteNote')}
        message={t('myHall.deleteNoteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteNote}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={t('myHall.note')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveNote)} />}
    >
      <EventDigitsField value={digitsField.value} onChange={digitsField.onChange} />
      <NoteField
        control={control}
        name="otherEventDays"
        label={t('myHall.otherEventDays')}
        placeholder={t('myHall.otherEventDaysExample')}
      />
      <NoteField
        control={control}
        name="lotteryTime"
        label={t('myHall.lotteryTime')}
        placeholder="--:--"
        inputMode="numeric"
        isNumeric
        validate={(text) => parseTypedTime(text) !== undefined || t('hallSuggestions.timeInvalid')}
      />
      <NoteField
        control={control}
        name="rates"
        label={t('myHall.rates')}
        placeholder={t('myHall.ratesExample')}
      />
      <NoteField
        control={control}
        name="dataUrl"
        label={t('myHall.dataUrl')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        max={MAX_HALL_NOTE_URL_LENGTH}
        validate={(text) => parseWebUrl(text) !== undefined || t('myHall.urlInvalid')}
      />
      <NoteField
        control={control}
        name="text"
        label={t('myHall.noteText')}
        max={MAX_HALL_NOTE_TEXT_LENGTH}
        multiline
      />
      {isStored && (
        <Button
          variant="danger"
          size="small"
          label={t('myHall.deleteNote')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
    </BottomSheet>
  );
}
