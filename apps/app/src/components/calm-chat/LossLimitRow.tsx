import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Skeleton } from '@/components/ui';
import { useLossLimit } from '@/hooks/calm-chat/use-loss-limit';
import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { getMonthPeriod } from '@/utils/balance/period';
import { calculateDailyLoss } from '@/utils/balance/totals';
import { formatYen } from '@/utils/format-number';

type LossLimitRowProps = { onPress: () => void };

/** Shows today's loss against the limit. */
export function LossLimitRow({ onPress }: LossLimitRowProps): ReactElement {
  const { t } = useTranslation();
  const limitYen = useLossLimit();
  const today = useTokyoDate();
  const sessions = usePeriodSessions(getMonthPeriod(today));
  if (!sessions) return <Skeleton className="h-14" />;

  const lossYen = calculateDailyLoss(sessions, today);
  const isReached = limitYen !== undefined && lossYen >= limitYen;
  return (
    <ListRow
      icon={isReached ? 'alert-circle' : 'shield-checkmark'}
      tone={isReached ? 'error' : 'warning'}
      title={t(isReached ? 'calm.limitReached' : 'calm.lossLimit')}
      description={
        limitYen === undefined
          ? t('calm.noLimit')
          : t('calm.limitUsage', { loss: formatYen(lossYen), limit: formatYen(limitYen) })
      }
      onPress={onPress}
    />
  );
}
