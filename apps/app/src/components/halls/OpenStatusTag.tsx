import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isOpenAt } from '@/utils/halls/opening-hours';

type OpenStatusTagProps = { openTime: string; closeTime: string };

export function OpenStatusTag({ openTime, closeTime }: OpenStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  return isOpenAt(openTime, closeTime, new Date(currentTime)) ? (
    <Tag tone="success" label={t('halls.openUntil', { time: closeTime })} />
  ) : (
    <Tag label={t('halls.opensAt', { time: openTime })} />
  );
}
