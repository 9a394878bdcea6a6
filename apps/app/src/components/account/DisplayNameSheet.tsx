import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, TextField } from '@/components/ui';
import { useDisplayNameForm } from '@/hooks/account/use-display-name-form';

type DisplayNameSheetProps = { currentName: string; onClose: () => void };

export function DisplayNameSheet({ currentName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, submitForm, isDirty, isSaving } = useDisplayNameForm(currentName, onClose);
  return (
    <BottomSheet
      title={t('account.changeName')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={submitForm} isLoading={isSaving} />}
    >
      <TextField {...fieldProps} autoFocus />
    </BottomSheet>
  );
}
