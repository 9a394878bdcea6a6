import { createContext, use, useEffect, type ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { NumberTile, type NumberTileProps } from './NumberTile';
import { useNumberRules, type NumberFormValues, type NumberRules } from './use-number-rules';

export type KeypadSelection = { name: string; isDecimal?: boolean };

export const KeypadContext = createContext<{
  selectedName?: string;
  selectField: (field: KeypadSelection) => void;
} | null>(null);

type KeypadFieldProps = NumberRules &
  Pick<NumberTileProps, 'label' | 'accessory' | 'className' | 'placeholder' | 'isIdentifier'> & {
    control: Control<NumberFormValues>;
    name: string;
  };

/** A numeric form field that is edited with the keypad of the enclosing KeypadSheet or KeypadFieldGroup. */
export function KeypadField({
  control,
  name,
  label,
  accessory,
  className,
  placeholder,
  isIdentifier,
  ...numberRules
}: KeypadFieldProps): ReactElement {
  const keypad = use(KeypadContext);
  const rules = useNumberRules(numberRules);
  const text = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  // KeypadFieldGroup renders each field twice, on the screen and in its sheet. With useController, the field would no
  // longer be validated after the sheet unmounts.
  useEffect(() => void control.register(name, rules), [control, name, rules]);
  if (!keypad) throw new Error(`KeypadField (${name}) requires a KeypadSheet or a KeypadFieldGroup`);

  return (
    <NumberTile
      label={label}
      text={text}
      placeholder={placeholder}
      isIdentifier={isIdentifier}
      error={errors[name]?.message}
      isSelected={keypad.selectedName === name}
      onPress={() => keypad.selectField({ name, isDecimal: numberRules.isDecimal })}
      accessory={accessory}
      className={className}
    />
  );
}
