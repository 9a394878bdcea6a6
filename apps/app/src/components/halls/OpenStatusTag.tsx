import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall } from '@/api/generated/client';
import { Tag } from '@/components/ui';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isOpenAt } from '@/utils/halls/opening-hours';

type OpenStatusTagProps = { hall: Hall };

export function OpenStatusTag({
  hall: { openTime, closeTime, isClosed, isUnconfirmed },
}: OpenStatusTagProps): ReactElement | null {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  if (isClosed) return <Tag tone="error" label={t('hallSuggestions.closed')} />;
  if (isUnconfirmed) return <Tag tone="warning" label={t('halls.unconfirmed')} />;
  if (!openTime || !closeTime) return null;
  return isOpenAt(openTime, closeTime, new Date(currentTime)) ? (
    <Tag tone="success" label={t('halls.openUntil', { time: closeTime })} />
  ) : (
    <Tag label={t('halls.opensAt', { time: openTime })} />
  );
}
