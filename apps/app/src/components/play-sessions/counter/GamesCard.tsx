import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import type { SessionMachine } from '@/hooks/play-sessions/use-machine';
import type { ChangeSession } from '@/hooks/play-sessions/use-undoable-changes';
import { formatNumber, formatRate } from '@/utils/format-number';
import { hasHitLog } from '@/utils/play-sessions/entries/hit-types';
import { recordGameStep } from '@/utils/play-sessions/entries/record-entries';
import type { PlaySession } from '@/utils/play-sessions/play-session';

const GAME_STEPS = [10, 100];

type GamesCardProps = {
  session: PlaySession;
  machine: SessionMachine;
  isSubtracting: boolean;
  onChange: ChangeSession;
  onEdit: () => void;
  /** Rendered after the step buttons. */
  children: ReactNode;
};

export function GamesCard({
  session,
  machine: { counters, gamesLabel, slotModel },
  isSubtracting,
  onChange,
  onEdit,
  children,
}: GamesCardProps): ReactElement {
  const { t } = useTranslation();
  // With a hit log, the total derives from the hits and the current count, so there are no step buttons.
  const stepSizes = slotModel && hasHitLog(slotModel) ? [] : GAME_STEPS;

  function applyStep(step: number): void {
    void selectionAsync();
    onChange((current) => recordGameStep(current, step));
  }

  return (
    <Card className="flex-row items-center gap-1.5 py-1 pl-4 pr-1">
      <Pressable role="button" onPress={() => onEdit()} className="min-h-11 flex-1 active:opacity-60">
        <Text variant="caption" color="textTertiary">
          {gamesLabel}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="numberMedium" numberOfLines={1} adjustsFontSizeToFit className="max-w-full">
            {formatNumber(session.games)}
          </Text>
          {counters.some(({ role }) => role === 'reg') && (
            <Text variant="caption" color="textTertiary">
              {t('counter.combinedRate')}{' '}
              <Text variant="numberTiny" color="textSecondary">
                {formatRate(session.games, session.big + session.reg)}
              </Text>
            </Text>
          )}
        </View>
      </Pressable>
      {stepSizes.map((size) => {
        const step = isSubtracting ? -size : size;
        return (
          <Button
            key={size}
            variant="secondary"
            size="small"
            label={`${isSubtracting ? '−' : '+'}${size}`}
            accessibilityLabel={t('counter.addGames', { games: step })}
            isDisabled={session.status === 'ended'}
            isRepeatable
            onPress={() => applyStep(step)}
            className="h-[52px]"
          />
        );
      })}
      {children}
    </Card>
  );
}
