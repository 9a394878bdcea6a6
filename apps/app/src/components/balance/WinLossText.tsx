import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import type { BalanceTotals } from '@/utils/balance/totals';
import { joinDetails } from '@/utils/join-details';

type WinLossTextProps = { totals: BalanceTotals };

/** The number of sessions, wins and losses, and the hours played. */
export function WinLossText({ totals }: WinLossTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails(
        t('balance.sessionCount', totals),
        t('balance.winsAndLosses', totals),
        totals.hours > 0 && t('balance.hours', totals),
      )}
    </Text>
  );
}
