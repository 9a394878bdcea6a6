import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiAnswerCard } from '@/components/ai/AiAnswerCard';
import { useExplanation } from '@/hooks/models/use-models';

type ExplanationCardProps = { modelId: string };

export function ExplanationCard({ modelId }: ExplanationCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: explanation, error, isPaused, refetch } = useExplanation(modelId);
  return (
    <AiAnswerCard
      task="explain"
      title={t(error && !explanation ? 'models.explanationFailed' : 'models.explanation')}
      answer={explanation && { summary: explanation.summary, points: explanation.keyPoints }}
      idleMessage={t('models.explanationOffline')}
      pendingMessage={t('models.explanationPending')}
      caveat={t('models.explanationCaveat')}
      isPending={!explanation && !error && !isPaused}
      error={explanation ? null : error}
      onAsk={refetch}
    />
  );
}
