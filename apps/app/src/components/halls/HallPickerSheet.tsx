import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui';
import { useOpenSuggestHall } from '@/hooks/halls/use-open-suggest-hall';
import { HallPicker, type HallPickerProps } from './HallPicker';

type HallPickerSheetProps = Omit<HallPickerProps, 'onSuggestHall'> & { onClose: () => void };

export function HallPickerSheet({ onClose, ...props }: HallPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const openSuggestHall = useOpenSuggestHall();

  function suggestHall(hallName: string): void {
    onClose();
    openSuggestHall(hallName);
  }

  return (
    <BottomSheet title={t('halls.pickerTitle')} onClose={onClose} hasList>
      <HallPicker {...props} onSuggestHall={suggestHall} />
    </BottomSheet>
  );
}
