import {
  getHighProbability,
  isCountsOnly,
  type PlaySessionSnapshot,
  type SlotModel,
} from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionTitle } from '@/components/ui';
import { useSessionEstimates } from '@/hooks/estimates/use-estimates';
import { useLanguage } from '@/hooks/use-language';
import { describeCountsOnly } from '@/utils/estimates/describe-counts-only';
import { formatDateTime } from '@/utils/format-date';
import { formatGames, formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { estimateIfValid } from '@/utils/play-sessions/session-snapshot';
import { VerdictTag } from './VerdictTag';

type EstimateHistoryProps = {
  sessionId: string;
  model: SlotModel;
  excludedEstimateId?: string;
  onOpen: (estimateId: string) => void;
};

export function EstimateHistory({
  sessionId,
  model,
  excludedEstimateId,
  onOpen,
}: EstimateHistoryProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const estimates = (useSessionEstimates(sessionId) ?? []).filter(({ id }) => id !== excludedEstimateId);
  if (estimates.length === 0) return null;

  function describeBasis(snapshot: PlaySessionSnapshot): string | undefined {
    const estimate = isCountsOnly(snapshot) ? estimateIfValid(model, snapshot) : undefined;
    return estimate && describeCountsOnly(t, estimate.typicalHallEstimate.probs, snapshot.games);
  }

  return (
    <>
      <SectionTitle title={t('estimate.history')} />
      <Card className="px-4 py-1">
        {estimates.map(({ id, createdAt, snapshot, probs, verdict, reachJudgement }) => (
          <ListRow
            key={id}
            title={joinDetails(
              formatGames(snapshot.games),
              `${t('estimate.highProbability')} ${formatPercent(getHighProbability(probs))}`,
            )}
            description={joinDetails(
              formatDateTime(createdAt, language),
              describeBasis(snapshot),
              reachJudgement && t(`photo.${reachJudgement}`),
            )}
            accessory={<VerdictTag verdict={verdict} />}
            onPress={() => onOpen(id)}
          />
        ))}
      </Card>
    </>
  );
}
