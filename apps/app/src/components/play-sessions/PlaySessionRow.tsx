import { calculateBalance } from '@rokuscope/shared';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BalanceText, Text } from '@/components/ui';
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

/** Reads only the session itself, so a list of rows loads no estimates. */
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
        <Text variant="caption" color="textTertiary">
          {joinDetails(formatStartTime(session, language), describePlay(), session.hallName)}
        </Text>
      </View>
    </Pressable>
  );
}
