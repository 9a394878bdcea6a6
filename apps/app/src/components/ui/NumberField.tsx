import { parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/utils/format-number';
import { TextField, type TextFieldProps } from './TextField';

/** A form of NumberFields holds the text as typed; parseNumber reads it after validation. */
export type NumberFormValues = Record<string, string>;

type NumberFieldProps = Pick<
  TextFieldProps,
  'label' | 'accessory' | 'autoFocus' | 'className' | 'placeholder'
> & {
  control: Control<NumberFormValues>;
  name: string;
  min?: number;
  max: number;
  isOptional?: boolean;
  isDecimal?: boolean;
  /** Returns the message of a further rule that a number within the range breaks. */
  findError?: (value: number, formValues: NumberFormValues) => string | undefined;
};

export function NumberField({
  control,
  name,
  min = 0,
  max,
  isOptional = false,
  isDecimal = false,
  findError,
  ...props
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();

  function validateText(text: string, formValues: NumberFormValues): string | undefined {
    if (text.trim() === '') return isOptional ? undefined : t('common.numberRequired');
    const number = parseNumber(text);
    if (number === null || !(isDecimal || Number.isInteger(number))) {
      return t(isDecimal ? 'common.decimalInvalid' : 'common.integerInvalid', { text: text.slice(0, 20) });
    }
    if (number < min || number > max)
      return t('common.numberOutOfRange', { min: formatNumber(min), max: formatNumber(max) });
    return findError?.(number, formValues);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      // In regions such as Spain, the iOS decimal pad has a comma and no full stop.
      onChangeText={(text) => onChange(isDecimal ? text.replace(/,$/, '.') : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      selectTextOnFocus
      isFigure
      {...props}
    />
  );
}
