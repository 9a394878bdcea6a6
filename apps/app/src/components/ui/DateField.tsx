import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/utils/calendar';
import { CalendarSheet } from './CalendarSheet';
import { SelectRow } from './SelectRow';

type DateFieldProps = { value: string; onChange: (date: string) => void };

/** Picks today or an earlier date, as YYYY-MM-DD. */
export function DateField({ value, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTokyoDate();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectRow
        label={t('common.date')}
        value={formatCalendarDate(value, 'PP (EEE)', language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet value={value} maxDate={today} onSelect={selectDate} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
