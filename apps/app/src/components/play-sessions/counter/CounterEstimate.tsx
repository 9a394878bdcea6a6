import { useNavigation } from '@react-navigation/native';
import type { SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearestCeiling } from '@/components/ceilings/NearestCeiling';
import { CompactEstimateCard } from '@/components/estimates/CompactEstimateCard';
import { EstimateFooter } from '@/components/estimates/EstimateFooter';
import { LiveEstimateCard } from '@/components/estimates/LiveEstimateCard';
import { Text } from '@/components/ui';
import { useSessionEstimate } from '@/hooks/estimates/use-estimates';
import { getOrCreateEstimate } from '@/stores/estimates/estimates';
import { summarizeVerdict } from '@/utils/estimates/describe-estimate';
import { findContradiction } from '@/utils/estimates/session-hints';
import { isEstimateInflated, isGameCountOutdated } from '@/utils/play-sessions/entries/replay-entries';
import type { PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import { createSessionSnapshot } from '@/utils/play-sessions/session-snapshot';
import { ConfirmGamesSheet } from './ConfirmGamesSheet';
import type { CounterTabProps } from './counter-tab';

type CounterEstimateProps = CounterTabProps & {
  model: SlotModel;
  /**
   * 'full' omits NearestCeiling, because CeilingCard follows it on every model that has a ceiling. 'footer' renders
   * the verdict's sentence and EstimateFooter, which 'compact' omits.
   */
  variant: 'full' | 'compact' | 'footer';
};

export function CounterEstimate({
  session,
  machine,
  model,
  variant,
  onChange,
  onOpenSheet,
}: CounterEstimateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estimate = useSessionEstimate(session, model);
  const [isConfirmingGames, setIsConfirmingGames] = useState(false);

  function openResult(counts: PlayCounts, shouldAskAi: boolean): void {
    const { id } = getOrCreateEstimate(session.id, model, createSessionSnapshot({ ...session, ...counts }));
    navigation.navigate('EstimateResult', { estimateId: id, shouldAskAi });
  }

  function askAi(): void {
    if (!estimate || isGameCountOutdated(session)) setIsConfirmingGames(true);
    else openResult(session, true);
  }

  function saveGamesAndAskAi(counts: PlayCounts): void {
    setIsConfirmingGames(false);
    onChange(() => counts);
    openResult(counts, true);
  }

  const cardProps = {
    session,
    model,
    warning: isEstimateInflated(session) ? t('counter.gamesOutdated') : undefined,
    onPress: () => (estimate ? openResult(session, false) : onOpenSheet({ type: 'totals' })),
  };
  return (
    <>
      {variant === 'full' && <LiveEstimateCard {...cardProps} onAskAi={askAi} />}
      {variant === 'compact' && (
        <CompactEstimateCard {...cardProps}>
          {estimate?.verdict === 'quit' && <NearestCeiling session={session} model={model} />}
        </CompactEstimateCard>
      )}
      {variant === 'footer' && estimate && (
        <Text variant="caption" color="textSecondary">
          {summarizeVerdict(t, model, estimate)}
        </Text>
      )}
      {variant === 'footer' && (
        <EstimateFooter isContradictory={findContradiction(model, session).length > 0} onAskAi={askAi} />
      )}
      {isConfirmingGames && (
        <ConfirmGamesSheet
          session={session}
          machine={machine}
          submitLabel={t('estimate.askAi')}
          onSubmit={saveGamesAndAskAi}
          onClose={() => setIsConfirmingGames(false)}
        />
      )}
    </>
  );
}
