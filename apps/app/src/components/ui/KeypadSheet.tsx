import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { applyKeypadKey, type KeypadKey } from '@/utils/apply-keypad-key';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { KeypadContext, type KeypadSelection } from './KeypadField';
import { NumberKeypad } from './NumberKeypad';
import type { NumberFormValues } from './use-number-rules';

type KeypadSheetProps = BottomSheetProps & {
  form: UseFormReturn<NumberFormValues>;
  initialField: KeypadSelection;
};

/** A sheet whose keypad edits the selected KeypadField among its children. The first digit replaces the old number. */
export function KeypadSheet({
  form,
  initialField,
  footer,
  children,
  ...props
}: KeypadSheetProps): ReactElement {
  const [field, setField] = useState(initialField);
  const [hasTyped, setHasTyped] = useState(false);

  function selectField(selection: KeypadSelection): void {
    setField(selection);
    setHasTyped(false);
  }

  function applyKey(key: KeypadKey): void {
    const text = hasTyped || key === 'backspace' ? form.getValues(field.name) : '';
    form.setValue(field.name, applyKeypadKey(text, key), { shouldDirty: true });
    form.clearErrors();
    setHasTyped(true);
  }

  const keypadFooter = (
    <>
      <NumberKeypad onPressKey={applyKey} lastKey={field.isDecimal ? '.' : '000'} />
      {footer}
    </>
  );
  return (
    <BottomSheet {...props} footer={keypadFooter}>
      <KeypadContext value={{ selectedName: field.name, selectField }}>{children}</KeypadContext>
    </BottomSheet>
  );
}
