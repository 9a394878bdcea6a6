import { countCharacters } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Button, DateField, TextField, type TextFieldProps } from '@/components/ui';
import { formatTags, MAX_MEMO_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH, parseTags } from '@/utils/balance/tags';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import {
  createTokyoTime,
  formatClockTime,
  getSessionDate,
  hasStartTime,
  parseClockTime,
} from '@/utils/play-sessions/session-times';
import { TagSuggestions } from './TagSuggestions';

export type SessionDetails = Pick<PlaySession, 'startedAt' | 'endedAt' | 'tags' | 'memo'>;

type DetailsValues = Record<'date' | 'startTime' | 'endTime' | 'tags' | 'memo', string>;

function createValues({ startedAt, endedAt, tags, memo = '' }: SessionDetails): DetailsValues {
  const date = getSessionDate({ startedAt });
  return {
    date,
    startTime: endedAt || hasStartTime({ startedAt }) ? formatClockTime(startedAt, date) : '',
    endTime: endedAt ? formatClockTime(endedAt, date) : '',
    tags: formatTags(tags),
    memo,
  };
}

function readValues({ date, startTime, endTime, tags, memo }: DetailsValues): SessionDetails {
  return {
    startedAt: createTokyoTime(date, parseClockTime(startTime)),
    endedAt: endTime.trim() === '' ? null : createTokyoTime(date, parseClockTime(endTime)),
    tags: parseTags(tags),
    memo: memo.trim(),
  };
}

type DetailsSheetProps = {
  session: SessionDetails & Pick<PlaySession, 'status'>;
  onSave: (details: SessionDetails) => void;
  onClose: () => void;
};

/** Edits a session's date, times, tags and memo. */
export function DetailsSheet({ session, onSave, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isEnded = session.status === 'ended';
  const { control, handleSubmit } = useForm<DetailsValues>({
    defaultValues: createValues(isEnded ? session : { ...session, endedAt: null }),
  });
  const { isDirty, dirtyFields } = useFormState({ control });

  function findTimeError(text: string): string | undefined {
    return text.trim() !== '' && parseClockTime(text) === undefined
      ? t('playSessions.timeInvalid')
      : undefined;
  }

  function findEndTimeError(text: string, { startTime }: DetailsValues): string | undefined {
    const endMinutes = parseClockTime(text);
    if (endMinutes === undefined) return findTimeError(text);
    if (startTime.trim() === '') return t('playSessions.startTimeRequired');
    return endMinutes < (parseClockTime(startTime) ?? 0) ? t('playSessions.endBeforeStart') : undefined;
  }

  function findTagsError(text: string): string | undefined {
    const tags = parseTags(text);
    return tags.length > MAX_TAG_COUNT || tags.some((tag) => countCharacters(tag) > MAX_TAG_LENGTH)
      ? t('playSessions.tagsTooLong', { maxCount: MAX_TAG_COUNT, maxLength: MAX_TAG_LENGTH })
      : undefined;
  }

  function findMemoError(text: string): string | undefined {
    const length = countCharacters(text);
    return length > MAX_MEMO_LENGTH ? t('common.textTooLong', { max: MAX_MEMO_LENGTH, length }) : undefined;
  }

  function saveDetails(values: DetailsValues): void {
    const details = readValues(values);
    // The form has no seconds, so an unedited startedAt is kept: it orders sessions that start in the same minute.
    onSave(
      dirtyFields.date || dirtyFields.startTime ? details : { ...details, startedAt: session.startedAt },
    );
    onClose();
  }

  function renderField(
    name: Exclude<keyof DetailsValues, 'date'>,
    validate: (text: string, values: DetailsValues) => string | undefined,
    props: Partial<TextFieldProps>,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ validate }}
        render={({ field, fieldState }) => (
          <TextField
            label={t(`playSessions.${name}`)}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            {...props}
          />
        )}
      />
    );
  }

  const timeProps = { inputMode: 'numeric', isNumeric: true, className: 'flex-1' } as const;
  return (
    <BottomSheet
      title={t('playSessions.details')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveDetails)} />}
    >
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DateField value={field.value} onChange={field.onChange} />}
      />
      <View className="flex-row gap-2">
        {renderField('startTime', findTimeError, { ...timeProps, placeholder: '10:00' })}
        {isEnded && renderField('endTime', findEndTimeError, { ...timeProps, placeholder: '18:30' })}
      </View>
      <View>
        {renderField('tags', findTagsError, {
          placeholder: t('playSessions.tagsPlaceholder'),
          autoCapitalize: 'none',
        })}
        <Controller
          control={control}
          name="tags"
          render={({ field }) => <TagSuggestions text={field.value} onChangeText={field.onChange} />}
        />
      </View>
      {renderField('memo', findMemoError, { multiline: true })}
    </BottomSheet>
  );
}
