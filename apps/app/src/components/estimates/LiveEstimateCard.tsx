import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui';
import { useSessionEstimate } from '@/hooks/estimates/use-estimates';
import { findContradiction } from '@/utils/estimates/session-hints';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { EstimateFooter } from './EstimateFooter';
import { EstimateSummary } from './EstimateSummary';
import { MissingEstimate } from './MissingEstimate';

/**
 * The minimum height is about that of EstimateSummary, so the counters below keep their position without an estimate.
 */
const BODY_CLASS_NAME = 'min-h-[132px] justify-center gap-1';

export type EstimateCardProps = {
  session: PlaySession;
  model: SlotModel;
  /** Replaces the sentence under the verdict. */
  warning?: string;
  /** Not called while the hints contradict each other. */
  onPress?: () => void;
  /** Shown under the verdict. */
  children?: ReactNode;
};

type LiveEstimateCardProps = EstimateCardProps & { onAskAi?: () => void };

export function LiveEstimateCard({
  session,
  model,
  warning,
  onPress,
  onAskAi,
  children,
}: LiveEstimateCardProps): ReactElement {
  const estimate = useSessionEstimate(session, model);
  const contradiction = estimate ? [] : findContradiction(model, session);
  const isContradictory = contradiction.length > 0;
  const body = estimate ? (
    <EstimateSummary model={model} estimate={estimate} warning={warning}>
      {children}
    </EstimateSummary>
  ) : (
    <MissingEstimate model={model} contradiction={contradiction} />
  );
  return (
    <Card testID="estimate-card" className="px-4 py-2">
      {onPress && !isContradictory ? (
        <Pressable role="button" onPress={() => onPress()} className={`${BODY_CLASS_NAME} active:opacity-70`}>
          {body}
        </Pressable>
      ) : (
        <View className={BODY_CLASS_NAME}>{body}</View>
      )}
      <EstimateFooter isContradictory={isContradictory} onAskAi={onAskAi} />
    </Card>
  );
}
