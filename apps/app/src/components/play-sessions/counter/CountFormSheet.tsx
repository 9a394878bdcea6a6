import { MAX_GAMES } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, KeypadField, KeypadSheet, type NumberFormValues, type NumberRules } from '@/components/ui';
import { useCountValidation } from '@/hooks/play-sessions/use-count-validation';
import type { SessionMachine } from '@/hooks/play-sessions/use-machine';
import { parseEntryValues, type EntryValues } from '@/utils/play-sessions/entries/entry-values';
import type { PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import type { PlaySession } from '@/utils/play-sessions/play-session';

export type CountField = Partial<NumberRules> & {
  name: string;
  label: string;
  value: number | null | undefined;
  isWide?: boolean;
};

export type CountSheetProps = {
  session: PlaySession;
  machine: SessionMachine;
  /** Default: the first field. */
  initialFieldName?: string;
  /** Receives the changed fields of the session. The caller closes the sheet. */
  onSubmit: (changes: PlayCounts) => void;
  onClose: () => void;
};

type CountFormSheetProps = Omit<CountSheetProps, 'session'> & {
  title: string;
  submitLabel?: string;
  fields: CountField[];
  applyValues: (values: EntryValues) => PlayCounts;
  /** A button beside the submit button. */
  removal?: { label: string; applyRemoval: () => PlayCounts };
  /** True when a control among `children` was changed. */
  hasOtherInput?: boolean;
  children?: ReactNode;
};

/** A sheet that edits numbers and submits them only when the resulting counts are consistent. */
export function CountFormSheet({
  machine,
  title,
  submitLabel,
  fields,
  initialFieldName = fields[0].name,
  applyValues,
  removal,
  hasOtherInput = false,
  children,
  onSubmit,
  onClose,
}: CountFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<NumberFormValues>({
    defaultValues: Object.fromEntries(fields.map(({ name, value }) => [name, String(value ?? '')])),
  });
  const { isDirty } = useFormState({ control: form.control });
  const findCountError = useCountValidation(machine);

  function submitValues(texts: NumberFormValues): void {
    const changes = applyValues(parseEntryValues(texts));
    const error = findCountError(changes);
    if (error)
      form.setError(error.fieldName in texts ? error.fieldName : fields[0].name, { message: error.message });
    else onSubmit(changes);
  }

  const footer = (
    <View className="flex-row gap-2">
      {removal && (
        <Button
          variant="danger"
          label={removal.label}
          onPress={() => onSubmit(removal.applyRemoval())}
          className="flex-1"
        />
      )}
      <Button
        label={submitLabel ?? t('counter.apply')}
        onPress={form.handleSubmit(submitValues)}
        className="flex-1"
      />
    </View>
  );
  return (
    <KeypadSheet
      form={form}
      initialField={{ name: initialFieldName }}
      title={title}
      onClose={onClose}
      hasUnsavedInput={isDirty || hasOtherInput}
      footer={footer}
    >
      <View className="flex-row flex-wrap gap-2">
        {fields.map(({ name, label, isWide, min, max = MAX_GAMES, isOptional = true }) => (
          <KeypadField
            key={name}
            control={form.control}
            name={name}
            label={label}
            min={min}
            max={max}
            isOptional={isOptional}
            className={isWide ? 'w-full' : 'w-[40%] grow'}
          />
        ))}
      </View>
      {children}
    </KeypadSheet>
  );
}
