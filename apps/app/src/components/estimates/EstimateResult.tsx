import { StackActions, useNavigation } from '@react-navigation/native';
import { getHighProbability, type SettingEstimate, type SlotModel } from '@rokuscope/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiAnswerCard } from '@/components/ai/AiAnswerCard';
import { NearestCeiling } from '@/components/ceilings/NearestCeiling';
import { ReachJudgementCard } from '@/components/estimates/photo/ReachJudgementCard';
import { ImageExportFooter } from '@/components/sharing/ImageExportFooter';
import { Card, Notice, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { useAiEstimate } from '@/hooks/estimates/use-estimates';
import { useLanguage } from '@/hooks/use-language';
import { useStoredValue } from '@/hooks/use-records';
import { getModelName, getShortModelName } from '@/i18n/catalog-labels';
import { aiConsentValue } from '@/stores/ai/ai-consent';
import type { Estimate } from '@/stores/estimates/estimates';
import { applyStoredResult } from '@/utils/estimates/displayed-estimate';
import { formatDateTime } from '@/utils/format-date';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot, isSameSnapshot } from '@/utils/play-sessions/session-snapshot';
import { Disclaimer } from './Disclaimer';
import { EstimateHistory } from './EstimateHistory';
import { EstimateTendencyField } from './EstimateTendencyField';
import { LocalPriorCard } from './LocalPriorCard';
import { ReasonsCard } from './ReasonsCard';
import { SettingBars } from './SettingBars';
import { VerdictCard } from './VerdictCard';

type EstimateResultProps = {
  session: PlaySession;
  /** The estimate's model, which differs from the session's after a change of machine. */
  model: SlotModel;
  estimate: Estimate;
  deviceEstimate: SettingEstimate;
  shouldAskAi: boolean;
};

export function EstimateResult({
  session,
  model,
  estimate,
  deviceEstimate,
  shouldAskAi,
}: EstimateResultProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { askAi, isPending, error } = useAiEstimate({
    estimate,
    session,
    modelId: model.id,
    localPrior: deviceEstimate.localPrior,
  });
  const { snapshot, probs } = estimate;
  const modelName = getModelName(model, language);
  const gamesText = t('estimate.atGames', { count: snapshot.games });
  const isSessionModel = model.id === session.modelId;
  const isCurrent = isSessionModel && isSameSnapshot(snapshot, createSessionSnapshot(session));
  const adjustmentText = t('estimate.adjustment', {
    before: formatPercent(getHighProbability(deviceEstimate.probs)),
    after: formatPercent(getHighProbability(probs)),
  });
  const isAiDeclined = useStoredValue(aiConsentValue)?.providerName === null;
  const isAiCardFirst = error !== null && !isAiDeclined;
  const verdictCard = (
    <VerdictCard model={model} estimate={applyStoredResult(model, deviceEstimate, estimate)}>
      {estimate.verdict === 'quit' && isSessionModel && <NearestCeiling session={session} model={model} />}
    </VerdictCard>
  );
  const aiCommentCard = (
    <AiAnswerCard
      task="estimate"
      title={t(estimate.reasons.length > 0 || isPending ? 'estimate.aiComment' : 'estimate.deviceEstimate')}
      answer={estimate.reasons.length > 0 ? { points: estimate.reasons } : undefined}
      pendingMessage={t('estimate.aiPending')}
      caveat={estimate.isAdjusted ? adjustmentText : undefined}
      isPending={isPending}
      error={error}
      onAsk={askAi}
    />
  );

  useEffect(() => {
    if (shouldAskAi) askAi();
  }, [shouldAskAi, askAi]);

  function openEstimate(estimateId: string): void {
    navigation.dispatch(StackActions.replace('EstimateResult', { estimateId }));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('estimate.title')}
        subtitle={joinDetails(getShortModelName(model, language), gamesText)}
      />
      <ScreenScrollView>
        {/* An error or consent prompt comes first, so that a small phone shows it without scrolling. */}
        {isAiCardFirst && aiCommentCard}
        {!isCurrent && <Notice icon="time" message={t('estimate.earlierEstimate')} />}
        <ReachJudgementCard estimate={estimate} />
        {verdictCard}
        <Card>
          <SettingBars model={model} probs={probs} />
          {isCurrent && (
            <View className="-mb-4 border-t border-border">
              <EstimateTendencyField session={session} model={model} onEstimate={openEstimate} />
            </View>
          )}
        </Card>
        <Disclaimer />
        {!isAiCardFirst && aiCommentCard}
        <ReasonsCard model={model} snapshot={snapshot} estimate={deviceEstimate} />
        <LocalPriorCard model={model} localPrior={deviceEstimate.localPrior} />
        <EstimateHistory
          model={model}
          sessionId={session.id}
          excludedEstimateId={estimate.id}
          onOpen={openEstimate}
        />
      </ScreenScrollView>
      <ImageExportFooter title={modelName}>
        <View>
          <Text variant="headline">{modelName}</Text>
          <Text variant="bodySmall" color="textTertiary">
            {joinDetails(gamesText, formatDateTime(estimate.createdAt, language))}
          </Text>
        </View>
        {verdictCard}
        <Card>
          <SettingBars model={model} probs={probs} />
        </Card>
        <Disclaimer />
      </ImageExportFooter>
    </Screen>
  );
}
