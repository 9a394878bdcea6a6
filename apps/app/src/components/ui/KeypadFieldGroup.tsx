import { useState, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { KeypadContext, type KeypadSelection } from './KeypadField';
import { KeypadSheet } from './KeypadSheet';
import type { NumberFormValues } from './use-number-rules';

type KeypadFieldGroupProps = { form: UseFormReturn<NumberFormValues>; title: string; children: ReactNode };

/** Shows the KeypadFields in `children` on a screen. Pressing one opens a KeypadSheet with all of them. */
export function KeypadFieldGroup({ form, title, children }: KeypadFieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const [field, setField] = useState<KeypadSelection>();
  const closeSheet = (): void => setField(undefined);
  return (
    <>
      <KeypadContext value={{ selectField: setField }}>{children}</KeypadContext>
      {field && (
        <KeypadSheet
          title={title}
          form={form}
          initialField={field}
          onClose={closeSheet}
          footer={<Button label={t('common.confirmNumber')} onPress={closeSheet} />}
        >
          {children}
        </KeypadSheet>
      )}
    </>
  );
}
