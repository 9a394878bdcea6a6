import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import type { Period } from '@/utils/balance/period';
import { formatMonthName } from '@/utils/format-date';

/** Returns a function that names a period in the user's language. */
export function usePeriodLabel(): (period: Period) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ unit, yearMonth }) =>
    t(unit === 'month' ? 'common.monthTitle' : `balance.${unit}Title`, {
      year: yearMonth.slice(0, 4),
      month: formatMonthName(yearMonth, language),
    });
}
