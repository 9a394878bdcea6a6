import { calculateBalance } from '@rokuscope/shared';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { NearestCeiling } from '@/components/ceilings/NearestCeiling';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { BalanceText, Text } from '@/components/ui';
import { useSessionEstimate } from '@/hooks/estimates/use-estimates';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useSessionConflict } from '@/hooks/play-sessions/use-play-sessions';
import { useShortMachineName } from '@/hooks/play-sessions/use-session-labels';
import { useLanguage } from '@/hooks/use-language';
import { formatGames } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { formatStartTime } from '@/utils/play-sessions/format-start-time';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { calculateSpinRate } from '@/utils/play-sessions/spin-rate';
import { ConflictLabel } from './ConflictLabel';

type PlaySessionRowProps = {
  session: PlaySession;
  /** Adjacent rows are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

export function PlaySessionRow({
  session,
  isFirst,
  isLast,
  onPress,
  onLongPress,
}: PlaySessionRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = useShortMachineName(session);
  const conflict = useSessionConflict(session);
  const { slotModel } = useMachine(session);
  const estimate = useSessionEstimate(session, session.games > 0 ? slotModel : undefined);

  function describePlay(): string | false {
    const ownGames = session.games - session.startCounts.games;
    if (session.machineKind === 'slot') return ownGames > 0 && formatGames(ownGames);
    const spinRate = calculateSpinRate(session);
    return spinRate !== undefined && `${spinRate.rate.toFixed(1)} ${t('pachinko.rateUnit')}`;
  }

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx(
        'gap-2 border-x border-b border-border bg-surface px-4 py-2.5 active:bg-surfaceRaised',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {conflict && <ConflictLabel conflict={conflict} />}
      <View>
        <View className="flex-row items-center gap-3">
          <Text variant="label" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          <BalanceText yen={calculateBalance(session).balanceYen} />
        </View>
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="textTertiary" className="flex-1">
            {joinDetails(formatStartTime(session, language), describePlay(), session.hallName)}
          </Text>
          {estimate && <VerdictTag verdict={estimate.verdict} />}
        </View>
        {/* An ended session's ceiling distance is out of date and no longer affects a decision. */}
        {slotModel && estimate?.verdict === 'quit' && session.status === 'active' && (
          <NearestCeiling session={session} model={slotModel} />
        )}
      </View>
    </Pressable>
  );
}
