import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { KeypadSheet, Button, type NumberFormValues } from '@/components/ui';
import { useCountValidation } from '@/hooks/play-sessions/use-count-validation';
import type { Machine } from '@/hooks/play-sessions/use-machine';
import type { PlayCounts } from '@/utils/play-sessions/play-session';

export type CountSheetProps = {
  counts: PlayCounts;
  machine: Machine;
  onSubmit: (counts: PlayCounts) => void;
  onClose: () => void;
};

type CountFormSheetProps = Omit<CountSheetProps, 'counts'> & {
  title: string;
  submitLabel: string;
  defaultValues: NumberFormValues;
  applyValues: (values: NumberFormValues) => PlayCounts;
  renderFields: (form: UseFormReturn<NumberFormValues>) => ReactNode;
};

/** A sheet that edits counts and submits them only when they are consistent. */
export function CountFormSheet({
  machine,
  title,
  submitLabel,
  defaultValues,
  applyValues,
  renderFields,
  onSubmit,
  onClose,
}: CountFormSheetProps): ReactElement {
  const form = useForm<NumberFormValues>({ defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const findCountError = useCountValidation(machine);

  function submitValues(values: NumberFormValues): void {
    const counts = applyValues(values);
    const error = findCountError(counts);
    if (error) {
      const fieldName = error.fieldName in values ? error.fieldName : Object.keys(values)[0];
      form.setError(fieldName, { message: error.message });
      return;
    }
    onClose();
    onSubmit(counts);
  }

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: Object.keys(defaultValues)[0] }}
      title={title}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={submitLabel} onPress={form.handleSubmit(submitValues)} />}
    >
      {renderFields(form)}
    </KeypadSheet>
  );
}
