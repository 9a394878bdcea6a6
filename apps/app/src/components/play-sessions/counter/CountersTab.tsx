import type { Counter } from '@rokuscope/shared';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useCounterTexts } from '@/hooks/play-sessions/use-counter-texts';
import { getCounterLayout } from '@/utils/play-sessions/counter-layout';
import { canSubtract } from '@/utils/play-sessions/entries/record-entries';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { createEditRequest, type CounterTabProps } from './counter-tab';
import { CounterTile, type CounterTileSize } from './CounterTile';
import { CustomCounterButton } from './CustomCounterButton';
import { GamesCard } from './GamesCard';
import { SubtractModeButton } from './SubtractModeButton';

function getCounterTone({ role, subsetOf, key }: Counter): Tone {
  if (role !== 'koyaku') return role === 'big' ? 'error' : 'info';
  if (subsetOf || /bell/i.test(key)) return 'warning';
  if (/cherry/i.test(key)) return 'primary';
  return /watermelon/i.test(key) ? 'success' : 'secondary';
}

/** The games and every counter that the hit log does not derive. */
export function CountersTab({
  session,
  machine,
  onChange,
  onTap,
  onOpenSheet,
}: CounterTabProps): ReactElement {
  const { t } = useTranslation();
  const [isSubtracting, setIsSubtracting] = useState(false);
  const getTexts = useCounterTexts(session, machine);
  const { counts } = replayEntries(session);
  const { logged, bonuses, secondary, primary } = getCounterLayout(machine.counters, machine.slotModel);
  const mediumCounters = primary ? bonuses : [...bonuses, ...secondary];
  const isEnded = session.status === 'ended';

  function renderTile(counter: Counter, size: CounterTileSize): ReactElement {
    const texts = getTexts(counter);
    return (
      <CounterTile
        key={counter.key}
        {...texts}
        size={size}
        tone={isSubtracting ? 'error' : getCounterTone(counter)}
        label={isSubtracting ? `− ${texts.label}` : texts.label}
        isDisabled={isEnded || (isSubtracting && !canSubtract(session, counts, machine.counters, counter))}
        onPress={() => onTap(counter, isSubtracting ? -1 : 1)}
        onLongPress={() => onOpenSheet(createEditRequest(counter))}
      />
    );
  }

  return (
    <>
      <GamesCard
        session={session}
        machine={machine}
        isSubtracting={isSubtracting}
        onChange={onChange}
        onEdit={() => onOpenSheet({ type: logged.length > 0 ? 'current' : 'totals' })}
      >
        <SubtractModeButton isSubtracting={isSubtracting} onChange={setIsSubtracting} />
      </GamesCard>
      {mediumCounters.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {mediumCounters.map((counter) => renderTile(counter, 'medium'))}
        </View>
      )}
      {primary && (
        <View className={clsx('grow flex-row gap-2', secondary.length === 0 && 'max-h-64')}>
          {secondary.length > 0 && (
            <View className="flex-1 gap-2">{secondary.map((counter) => renderTile(counter, 'small'))}</View>
          )}
          {renderTile(primary, 'large')}
        </View>
      )}
      {!primary && mediumCounters.length === 0 && (
        <EmptyState icon="apps" title={t('counter.noKoyakuTitle')} message={t('counter.noKoyakuBody')} />
      )}
      {!isEnded && <CustomCounterButton counters={machine.counters} onChange={onChange} />}
    </>
  );
}
