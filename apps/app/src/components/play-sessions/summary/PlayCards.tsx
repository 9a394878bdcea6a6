import { getCount, getOwnCount, getOwnCounterCount, getTrials, type Counter } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearestCeiling } from '@/components/ceilings/NearestCeiling';
import { LiveEstimateCard } from '@/components/estimates/LiveEstimateCard';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatHintTallies } from '@/utils/estimates/describe-hints';
import { formatNumber, formatRate } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot } from '@/utils/play-sessions/session-snapshot';
import { SpinRateCard } from '../pachinko/SpinRateCard';
import { ValueListCard, type LabelledValue } from './ValueListCard';
import { SlumpGraphCard } from './SlumpGraphCard';

type PlayCardsProps = { session: PlaySession; onOpenCounter?: () => void };

/** What the counter recorded: the slump graph, the final estimate or spin rate, and the player's own hits. */
export function PlayCards({ session, onOpenCounter }: PlayCardsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { slotModel, counters } = useMachine(session);
  const snapshot = createSessionSnapshot(session);
  const ownGames = getOwnCount(snapshot, 'games');
  const isSlot = session.machineKind === 'slot';
  const hintTallies = slotModel && formatHintTallies(slotModel, session.hintCounts, language);

  function describeCounter(counter: Counter): LabelledValue {
    const hitCount = getOwnCounterCount(snapshot, counter);
    const trials = counter.role === 'koyaku' ? getTrials(snapshot, counter) : ownGames;
    return {
      label: getCatalogLabel(counter, language),
      // Pachinko shows no rate, because its count includes consecutive jackpots, which use no normal-play spins.
      value: joinDetails(formatNumber(hitCount), isSlot && hitCount > 0 && formatRate(trials, hitCount)),
    };
  }

  const rows = [
    { label: t(isSlot ? 'playSessions.ownGames' : 'pachinko.spins'), value: formatNumber(ownGames) },
    ...counters.filter((counter) => getCount(snapshot, counter) !== undefined).map(describeCounter),
    ...(hintTallies ? [{ label: t('playSessions.hints'), value: hintTallies }] : []),
  ];

  return (
    <>
      {slotModel && <SlumpGraphCard session={session} model={slotModel} />}
      {slotModel && (
        <LiveEstimateCard session={session} model={slotModel} onPress={onOpenCounter}>
          <NearestCeiling session={session} model={slotModel} />
        </LiveEstimateCard>
      )}
      {!isSlot && <SpinRateCard session={session} />}
      <ValueListCard rows={rows} accessibilityHint={t('playSessions.openCounter')} onPress={onOpenCounter} />
    </>
  );
}
