import { getHighProbability, getTokyoDate } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NearestCeiling } from '@/components/ceilings/NearestCeiling';
import { ConfirmationBanner } from '@/components/estimates/ConfirmationBanner';
import { EstimateDetails } from '@/components/estimates/EstimateDetails';
import { SettingStrip } from '@/components/estimates/SettingStrip';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { Card, Stat, Tag, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { useSessionEstimate } from '@/hooks/estimates/use-estimates';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useSessionConflict } from '@/hooks/play-sessions/use-play-sessions';
import { useDurationFormat, useShortMachineName } from '@/hooks/play-sessions/use-session-labels';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { formatNumber, formatPercent, formatSignedYen, NO_VALUE } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { isEstimateInflated } from '@/utils/play-sessions/entries/replay-entries';
import { formatStartTime } from '@/utils/play-sessions/format-start-time';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { calculateSpinRate } from '@/utils/play-sessions/spin-rate';
import { ConflictLabel } from '../ConflictLabel';

/** A session that was left open on an earlier day shows its start instead of a duration. */
function ElapsedTimeTag({ session }: { session: PlaySession }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDuration = useDurationFormat();
  const nowMs = useCurrentTime();
  const minutes = Math.max(0, Math.floor((nowMs - Date.parse(session.startedAt)) / 60_000));
  const isToday = getSessionDate(session) === getTokyoDate(new Date(nowMs));
  const time = isToday ? formatDuration(minutes) : formatStartTime(session, language);
  return <Tag tone="primary" label={joinDetails(t('playSessions.active'), time)} />;
}

type ActiveSessionCardProps = {
  session: PlaySession;
  todayBalanceYen: number;
  onPress: () => void;
  onLongPress: () => void;
};

export function ActiveSessionCard({
  session,
  todayBalanceYen,
  onPress,
  onLongPress,
}: ActiveSessionCardProps): ReactElement {
  const { t } = useTranslation();
  const name = useShortMachineName(session);
  const { slotModel, gamesLabel } = useMachine(session);
  const estimate = useSessionEstimate(session, slotModel);
  const conflict = useSessionConflict(session);
  return (
    <Card
      tone={conflict ? 'warning' : 'primary'}
      onPress={onPress}
      onLongPress={onLongPress}
      className="gap-2.5 p-4"
    >
      {conflict && <ConflictLabel conflict={conflict} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <ElapsedTimeTag session={session} />
        <Text variant="caption" color="textTertiary" className="shrink">
          {joinDetails(
            session.hallName,
            session.unit !== null && t('playSessions.unitLabel', { unit: session.unit }),
          )}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="headline" className="shrink">
          {name}
        </Text>
        {estimate && <VerdictTag verdict={estimate.verdict} />}
      </View>
      {slotModel && estimate && (
        <ConfirmationBanner model={slotModel} allowedSettings={estimate.allowedSettings} />
      )}
      {estimate && <SettingStrip probs={estimate.probs} />}
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {estimate && (
          <Stat
            label={t('playSessions.highSetting')}
            value={formatPercent(getHighProbability(estimate.probs))}
            className="grow"
          />
        )}
        {session.machineKind === 'pachinko' && (
          <Stat
            label={t('pachinko.spinRate')}
            value={calculateSpinRate(session)?.rate.toFixed(1) ?? NO_VALUE}
            className="grow"
          />
        )}
        <Stat label={gamesLabel} value={formatNumber(session.games)} className="grow" />
        <Stat
          label={t('money.todayBalance')}
          value={formatSignedYen(todayBalanceYen)}
          color={getSignColor(todayBalanceYen)}
          className="grow"
        />
      </View>
      {slotModel && (
        <View className="gap-0.5">
          <NearestCeiling session={session} model={slotModel} />
          {estimate && <EstimateDetails model={slotModel} estimate={estimate} />}
          {estimate && isEstimateInflated(session) && (
            <Text variant="caption" color="warning">
              {t('counter.gamesOutdated')}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
