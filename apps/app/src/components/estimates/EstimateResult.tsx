import { StackActions, useNavigation } from '@react-navigation/native';
import type { SettingEstimate, SlotModel } from '@rokuscope/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiAnswerCard } from '@/components/ai/AiAnswerCard';
import { ReachJudgementCard } from '@/components/estimates/photo/ReachJudgementCard';
import { ImageExportFooter } from '@/components/sharing/ImageExportFooter';
import { Card, Notice, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { useAiEstimate } from '@/hooks/estimates/use-estimates';
import { useLanguage } from '@/hooks/use-language';
import { getModelName } from '@/i18n/catalog-labels';
import type { Estimate } from '@/stores/estimates/estimates';
import { formatDateTime } from '@/utils/format-date';
import { formatNumber } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { Disclaimer } from './Disclaimer';
import { EstimateHistory } from './EstimateHistory';
import { EstimateTendencyField } from './EstimateTendencyField';
import { ReasonsCard } from './ReasonsCard';
import { SettingBars } from './SettingBars';
import { VerdictCard } from './VerdictCard';

type EstimateResultProps = {
  session: PlaySession;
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
  const gamesText = t('estimate.atGames', { games: formatNumber(snapshot.games) });
  const verdictCard = <VerdictCard model={model} estimate={estimate} deviceEstimate={deviceEstimate} />;
  const aiCommentCard = (
    <AiAnswerCard
      task="estimate"
      title={t(estimate.reasons.length > 0 || isPending ? 'estimate.aiComment' : 'estimate.deviceEstimate')}
      answer={estimate.reasons.length > 0 ? { points: estimate.reasons } : undefined}
      idleMessage={t('counter.notesDisclosure')}
      pendingMessage={t('estimate.aiPending')}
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
      <ScreenHeader title={t('estimate.title')} subtitle={joinDetails(modelName, gamesText)} />
      <ScreenScrollView>
        {/* In its usual position, a failure would be below the fold of a small phone. */}
        {error && aiCommentCard}
        <ReachJudgementCard estimate={estimate} />
        {verdictCard}
        <Card className="gap-3 px-4 pt-4">
          <SettingBars model={model} probs={probs} />
          <View className="border-t border-border">
            <EstimateTendencyField
              session={session}
              model={model}
              snapshot={snapshot}
              onEstimate={openEstimate}
            />
          </View>
        </Card>
        <Disclaimer />
        {!error && aiCommentCard}
        <ReasonsCard model={model} snapshot={snapshot} estimate={deviceEstimate} />
        {model.gameBasis === 'normalGames' && <Notice message={t('counter.normalGamesNotice')} />}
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
