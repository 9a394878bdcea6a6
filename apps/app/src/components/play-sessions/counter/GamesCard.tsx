import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, Stat, Text } from '@/components/ui';
import type { ChangeCounts } from '@/hooks/play-sessions/use-count-history';
import type { Machine } from '@/hooks/play-sessions/use-machine';
import { formatNumber, formatRate } from '@/utils/format-number';
import { addGames } from '@/utils/play-sessions/game-steps';
import type { PlaySession } from '@/utils/play-sessions/play-session';

const GAME_STEPS = [10, 100];

type GamesCardProps = {
  session: PlaySession;
  machine: Machine;
  isSubtracting: boolean;
  onChange: ChangeCounts;
  onEdit: () => void;
};

export function GamesCard({
  session,
  machine: { counters, gamesLabel },
  isSubtracting,
  onChange,
  onEdit,
}: GamesCardProps): ReactElement {
  const { t } = useTranslation();
  const isEnded = session.status === 'ended';
  const hasCombinedRate = session.machineKind === 'slot' && counters.some(({ role }) => role === 'reg');

  function applyStep(step: number): void {
    void selectionAsync();
    onChange((counts) => addGames(counts, counters, step));
  }

  return (
    <Card className="flex-row items-center gap-1.5 py-2 pl-4 pr-2">
      <View className="flex-1">
        <Stat label={gamesLabel} value={formatNumber(session.games)} variant="figureMedium" />
        {hasCombinedRate && (
          <Text variant="caption" color="textTertiary">
            {t('counter.combinedRate')}{' '}
            <Text variant="figureTiny" color="textSecondary">
              {formatRate(session.games, session.big + session.reg)}
            </Text>
          </Text>
        )}
      </View>
      {GAME_STEPS.map((size) => {
        const step = isSubtracting ? -size : size;
        return (
          <Button
            key={size}
            variant="secondary"
            size="small"
            label={`${isSubtracting ? '−' : '+'}${size}`}
            accessibilityLabel={t('counter.addGames', { games: step })}
            isDisabled={isEnded}
            isRepeatable
            onPress={() => applyStep(step)}
            className="h-[52px]"
          />
        );
      })}
      <IconButton variant="filled" icon="keypad" label={t('counter.enterCounts')} onPress={onEdit} />
    </Card>
  );
}
