import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useTokyoDate } from '@/hooks/use-tokyo-date';
import { formatCalendarDate } from '@/utils/hall-analysis/format-statistics';
import { CalendarSheet } from './CalendarSheet';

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
        label={t('hallAnalysis.date')}
        value={formatCalendarDate(value, language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet value={value} maxDate={today} onSelect={selectDate} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
