import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/utils/format-date';

/** Returns a short age such as "3m" during the first day, and the date after that. */
export function useRelativeTime(time: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentTime();
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (minutes < 1) return t('feed.justNow');
  if (hours < 1) return t('feed.minutesAgo', { minutes });
  return hours < 24 ? t('feed.hoursAgo', { hours }) : formatDate(time, language);
}
