import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '@/components/ui';
import { ModelPicker, type ModelPickerProps } from './ModelPicker';

export type ModelPickerSheetProps = ModelPickerProps & { onClear?: () => void; onClose: () => void };

export function ModelPickerSheet({
  onSelect,
  onClear,
  onClose,
  ...props
}: ModelPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = onClear && (
    <Button
      variant="secondary"
      size="small"
      label={t('models.clearSelection')}
      onPress={() => {
        onClose();
        onClear();
      }}
    />
  );
  return (
    <BottomSheet title={t('models.field')} onClose={onClose} footer={footer} hasList>
      <ModelPicker
        {...props}
        onSelect={(selection) => {
          onClose();
          onSelect(selection);
        }}
      />
    </BottomSheet>
  );
}
