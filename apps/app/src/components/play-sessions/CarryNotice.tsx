import { parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, type NumberFormValues } from '@/components/ui';
import { useMedalFormat } from '@/hooks/play-sessions/use-session-labels';
import { canCarryMedals } from '@/utils/balance/carry';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type CarryNoticeProps = Pick<PlaySession, 'hallId' | 'machineKind'> & {
  source: PlaySession;
  control: Control<NumberFormValues>;
};

/** Says whether the medals of `source` move to the machine that the form describes. */
export function CarryNotice({ source, hallId, machineKind, control }: CarryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const amount = useMedalFormat(source.machineKind)(source.payout);
  const exchangeRate = parseNumber(useWatch({ control, name: 'exchangeRate' })) ?? 0;
  return canCarryMedals(source, { hallId, machineKind, exchangeRate }) ? (
    <Notice
      tone="success"
      icon="swap-horizontal"
      title={t('money.carryTitle', { amount })}
      message={t('money.carryBody')}
    />
  ) : (
    <Notice
      tone="warning"
      icon="warning"
      title={t('money.noCarryTitle', { amount })}
      message={t('money.noCarryBody')}
    />
  );
}
