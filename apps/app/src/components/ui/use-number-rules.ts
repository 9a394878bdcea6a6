import { parseNumber } from '@rokuscope/shared';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/utils/format-number';

/** The typed text of each number field, by field name. Convert it with parseNumber after validation. */
export type NumberFormValues = Record<string, string>;

export type NumberRules = {
  min?: number;
  max: number;
  isOptional?: boolean;
  isDecimal?: boolean;
  /** An additional check, called only for a `value` between `min` and `max`. Returns the error message, if any. */
  findError?: (value: number, formValues: NumberFormValues) => string | undefined;
};

type FieldRules = { validate: (text: string, formValues: NumberFormValues) => string | undefined };

/** Returns the react-hook-form rules of a number field. */
export function useNumberRules({
  min = 0,
  max,
  isOptional = false,
  isDecimal = false,
  findError,
}: NumberRules): FieldRules {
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

  return { validate: validateText };
}
