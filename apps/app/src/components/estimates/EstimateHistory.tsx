import { getHighProbability, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, SectionTitle } from '@/components/ui';
import { useStoredEstimates } from '@/hooks/estimates/use-estimates';
import { useModel } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getModelName } from '@/i18n/catalog-labels';
import type { Estimate } from '@/stores/estimates/estimates';
import { describeBasis } from '@/utils/estimates/describe-estimate';
import { formatDateTime } from '@/utils/format-date';
import { formatGames, formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { VerdictTag } from './VerdictTag';

type EstimateRowProps = { estimate: Estimate; sessionModelId: string; onPress: () => void };

function EstimateRow({ estimate, sessionModelId, onPress }: EstimateRowProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { modelId = sessionModelId, createdAt, snapshot, probs, verdict, reachJudgement } = estimate;
  const model = useModel(modelId);
  if (model?.kind !== 'slot') return null;
  return (
    <ListRow
      title={joinDetails(
        formatGames(snapshot.games),
        `${t('estimate.highProbability')} ${formatPercent(getHighProbability(probs))}`,
      )}
      description={joinDetails(
        modelId !== sessionModelId && getModelName(model, language),
        formatDateTime(createdAt, language),
        t('estimate.basis', { basis: describeBasis(t, model, snapshot) }),
        estimate.isAdjusted && t('estimate.adjusted'),
        reachJudgement && t(`photo.${reachJudgement}`),
      )}
      accessory={
        <View className="max-w-[45%]">
          <VerdictTag verdict={verdict} />
        </View>
      }
      onPress={onPress}
    />
  );
}

type EstimateHistoryProps = {
  sessionId: string;
  /** The row of an estimate for a different model shows that model's name. */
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
  const estimates = (useStoredEstimates(sessionId) ?? []).filter(({ id }) => id !== excludedEstimateId);
  if (estimates.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('estimate.history')} />
      <Card className="px-4 py-1">
        {estimates.map((estimate) => (
          <EstimateRow
            key={estimate.id}
            estimate={estimate}
            sessionModelId={model.id}
            onPress={() => onOpen(estimate.id)}
          />
        ))}
      </Card>
    </>
  );
}
