import { getOwnMedals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Stat } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { useDurationFormat, useMedalFormat } from '@/hooks/play-sessions/use-session-labels';
import { calculateTotals } from '@/utils/balance/totals';
import { formatSignedYen, formatYen, NO_VALUE } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getPlayedMinutes } from '@/utils/play-sessions/session-times';

const TONES_BY_SIGN = ['error', 'neutral', 'success'] as const;

type ResultCardProps = { session: PlaySession; onPress?: () => void };

export function ResultCard({ session, onPress }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { machineKind, receivedYen, settlement } = session;
  const formatMedals = useMedalFormat(machineKind);
  const formatDuration = useDurationFormat();
  const { balanceYen, hourlyYen } = calculateTotals([session]);
  const ownMedals = getOwnMedals(session);
  const minutes = getPlayedMinutes(session);
  return (
    <Card
      tone={TONES_BY_SIGN[Math.sign(balanceYen) + 1]}
      accessibilityHint={t('money.title')}
      onPress={onPress}
      className="gap-1 px-4 py-3"
    >
      <View className="flex-row items-center">
        <Stat
          label={t('money.balance')}
          value={formatSignedYen(balanceYen)}
          variant="numberExtraLarge"
          color={getSignColor(balanceYen)}
          className="flex-1"
        />
        {onPress && <Icon name="chevron-forward" size={16} color="textTertiary" />}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Stat label={t('money.cash')} value={formatYen(session.investment)} className="grow" />
        {ownMedals > 0 && (
          <Stat label={t(`money.${machineKind}Used`)} value={formatMedals(ownMedals)} className="grow" />
        )}
        <Stat
          label={t(settlement === 'store' ? `money.${machineKind}Stored` : 'money.payout')}
          value={receivedYen === undefined ? formatMedals(session.payout) : formatYen(receivedYen)}
          className="grow"
        />
        {minutes > 0 && (
          <Stat
            label={formatDuration(minutes)}
            value={hourlyYen === null ? NO_VALUE : t('money.perHour', { yen: formatSignedYen(hourlyYen) })}
            className="grow"
          />
        )}
      </View>
    </Card>
  );
}
