import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/ui';
import { saveRecentHall } from '@/stores/halls/recent-halls';
import { isPrivateHallId, type HallReference } from '@/utils/halls/hall-reference';
import { HallPickerSheet } from './HallPickerSheet';
import { SuggestPrivateHallButton } from './SuggestPrivateHallButton';

type HallFieldProps = {
  value: HallReference | null;
  onChange: (hall: HallReference | null) => void;
  /** Lets the player name a hall that is not listed; see isPrivateHallId. */
  allowsPrivateHall?: boolean;
  isOptional?: boolean;
};

export function HallField({
  value,
  onChange,
  allowsPrivateHall = false,
  isOptional = false,
}: HallFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectHall(hall: HallReference | null): void {
    setIsOpen(false);
    if (hall) saveRecentHall(hall);
    onChange(hall && { id: hall.id, name: hall.name });
  }

  return (
    <>
      <SelectRow
        label={t('halls.hall')}
        value={value?.name ?? t(isOptional ? 'halls.notSelected' : 'halls.select')}
        onPress={() => setIsOpen(true)}
      />
      {value && isPrivateHallId(value.id) && <SuggestPrivateHallButton hallName={value.name} />}
      {isOpen && (
        <HallPickerSheet
          allowsPrivateHall={allowsPrivateHall}
          onClear={isOptional && value ? () => selectHall(null) : undefined}
          onSelect={selectHall}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
