import { useTranslation } from 'react-i18next';
import { useShortMachineName } from '@/hooks/play-sessions/use-session-labels';
import { useLanguage } from '@/hooks/use-language';
import { UNTAGGED_KEY, type BalanceGroup, type Grouping } from '@/utils/balance/groups';
import { getMonthPeriod } from '@/utils/balance/period';
import { formatCalendarDate } from '@/utils/calendar';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { usePeriodLabel } from './use-period-label';

export function useGroupTitle({ key, sessions: [latestSession] }: BalanceGroup, grouping: Grouping): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const getPeriodLabel = usePeriodLabel();
  const machineName = useShortMachineName(latestSession);
  switch (grouping) {
    case 'month':
      return getPeriodLabel(getMonthPeriod(key));
    case 'model':
      return machineName;
    case 'hall':
      return latestSession.hallName ?? t('balance.noHall');
    case 'weekday':
      return formatCalendarDate(getSessionDate(latestSession), 'EEEE', language);
    case 'dateDigit':
      return t('balance.dateDigit', { digit: key });
    case 'tag':
      return key === UNTAGGED_KEY ? t('balance.noTag') : key;
  }
}
