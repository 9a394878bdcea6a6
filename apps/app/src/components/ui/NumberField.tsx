import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useNumberRules, type NumberFormValues, type NumberRules } from './use-number-rules';

type NumberFieldProps = Pick<NumberRules, 'min' | 'max' | 'isOptional'> &
  Pick<TextFieldProps, 'label' | 'accessory' | 'className' | 'placeholder'> & {
    control: Control<NumberFormValues>;
    name: string;
  };

/** An integer typed on the system keyboard. Counts and money use KeypadField. */
export function NumberField({
  control,
  name,
  min,
  max,
  isOptional,
  ...props
}: NumberFieldProps): ReactElement {
  const rules = useNumberRules({ min, max, isOptional });
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode="numeric"
      selectTextOnFocus
      isNumeric
      {...props}
    />
  );
}
