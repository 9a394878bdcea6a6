import { getHighProbability, isCountsOnly } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionTitle } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useRecords } from '@/hooks/use-records';
import { estimateCollection } from '@/stores/estimates';
import { formatDateTime } from '@/utils/format-date';
import { formatNumber, formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { VerdictTag } from './VerdictTag';

type EstimateHistoryProps = {
  sessionId: string;
  excludedEstimateId?: string;
  onOpen: (estimateId: string) => void;
};

export function EstimateHistory({
  sessionId,
  excludedEstimateId,
  onOpen,
}: EstimateHistoryProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const estimates = useRecords(estimateCollection).filter(
    (estimate) => estimate.sessionId === sessionId && estimate.id !== excludedEstimateId,
  );
  if (estimates.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('estimate.history')} />
      <Card className="px-4 py-1">
        {sortNewestFirst(estimates, ({ createdAt }) => createdAt).map(
          ({ id, createdAt, snapshot, probs, verdict, reachJudgement }) => (
            <ListRow
              key={id}
              title={joinDetails(
                `${formatNumber(snapshot.games)}G`,
                `${t('estimate.highProbability')} ${formatPercent(getHighProbability(probs))}`,
              )}
              description={joinDetails(
                formatDateTime(createdAt, language),
                isCountsOnly(snapshot) && t('estimate.countsOnly'),
                reachJudgement && t(`photo.${reachJudgement}`),
              )}
              accessory={<VerdictTag verdict={verdict} />}
              onPress={() => onOpen(id)}
            />
          ),
        )}
      </Card>
    </>
  );
}
