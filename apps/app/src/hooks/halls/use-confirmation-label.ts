import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/utils/format-date';

/** Returns a function that formats a YYYY-MM-DD date as "Last confirmed <date>", and passes undefined through. */
export function useConfirmationLabel(): (date: string | undefined) => string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  return (date) => date && t('hallSuggestions.confirmedOn', { date: formatDate(parseISO(date), language) });
}
