import {
  getCount,
  getCounter,
  getSubsetCounters,
  getTrials,
  type Counter,
  type SettingEstimate,
} from '@rokuscope/shared';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { ChangeCounts } from '@/hooks/play-sessions/use-count-history';
import type { Machine } from '@/hooks/play-sessions/use-machine';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { getCounterComment } from '@/utils/estimates/describe-evidence';
import { formatRate, NO_VALUE } from '@/utils/format-number';
import { getCounterLayout } from '@/utils/play-sessions/counter-layout';
import { canSubtract, startCounting, tapCounter } from '@/utils/play-sessions/counting';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createCountsSnapshot } from '@/utils/play-sessions/session-snapshot';
import { CounterTile, type CounterTileSize } from './CounterTile';

function getCounterTone({ role, subsetOf, key }: Counter): Tone {
  if (role !== 'koyaku') return role === 'big' ? 'error' : 'info';
  if (subsetOf || /bell/i.test(key)) return 'warning';
  if (/cherry/i.test(key)) return 'primary';
  return /watermelon/i.test(key) ? 'success' : 'secondary';
}

type CounterGridProps = {
  session: PlaySession;
  machine: Machine;
  estimate: SettingEstimate | undefined;
  isSubtracting: boolean;
  onChange: ChangeCounts;
  onEdit: (counter: Counter) => void;
};

export function CounterGrid({
  session,
  machine: { counters, slotModel },
  estimate,
  isSubtracting,
  onChange,
  onEdit,
}: CounterGridProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const snapshot = createCountsSnapshot(session);
  const { bonuses, secondary, primary } = getCounterLayout(counters);
  const isEnded = session.status === 'ended';

  function recordTap(counter: Counter): void {
    void impactAsync(counter === primary ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Heavy);
    onChange((counts) => tapCounter(counts, counters, counter, isSubtracting ? -1 : 1));
  }

  function getComment(counter: Counter): string | undefined {
    const evidence = estimate?.evidence.find(({ counterKey }) => counterKey === counter.key);
    return slotModel && getCounterComment(t, slotModel, evidence);
  }

  function renderTile(counter: Counter, size: CounterTileSize): ReactElement {
    const confirmedCount = getCount(snapshot, counter);
    const tapCount = session.pendingKoyaku[counter.key];
    return (
      <CounterTile
        key={counter.key}
        size={size}
        tone={isSubtracting ? 'error' : getCounterTone(counter)}
        label={`${isSubtracting ? '− ' : ''}${getCatalogLabel(counter, language)}`}
        countText={String(getCount(session, counter) ?? NO_VALUE)}
        rateText={
          confirmedCount === undefined
            ? t('counter.notCounted')
            : formatRate(getTrials(snapshot, counter), confirmedCount)
        }
        comment={counter.subsetOf ? undefined : getComment(counter)}
        pendingText={tapCount > 0 ? t('counter.pendingTaps', { tapCount }) : undefined}
        isDisabled={isEnded || (isSubtracting && !canSubtract(session, counters, counter))}
        onPress={() => recordTap(counter)}
        onLongPress={() => onEdit(counter)}
      />
    );
  }

  /** Exhaustive subsets that are not counted share one tile, which enables them together. */
  function renderSecondaryTile(counter: Counter): ReactElement | null {
    const { key, subsetOf } = counter;
    const siblings = subsetOf ? getSubsetCounters(counters, subsetOf) : [];
    if (!subsetOf || siblings.length === 1 || key in session.koyaku) return renderTile(counter, 'small');
    if (counter !== siblings[0]) return null;
    return (
      <CounterTile
        key={key}
        size="small"
        tone="warning"
        label={t('counter.breakdown', { label: getCatalogLabel(getCounter(counters, subsetOf), language) })}
        countText={NO_VALUE}
        rateText={t('counter.notCounted')}
        isDisabled={isEnded || isSubtracting}
        onPress={() => onChange((counts) => startCounting(counts, counters, counter))}
      />
    );
  }

  return (
    <>
      {bonuses.length > 0 && (
        <View className="flex-row gap-2">{bonuses.map((counter) => renderTile(counter, 'medium'))}</View>
      )}
      <View className="grow flex-row gap-2">
        {secondary.length > 0 && <View className="flex-1 gap-2">{secondary.map(renderSecondaryTile)}</View>}
        {renderTile(primary, 'large')}
      </View>
    </>
  );
}
