import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/app/MissingRecord';
import { EstimateResult } from '@/components/estimates/EstimateResult';
import { useModel } from '@/hooks/models/use-models';
import { usePlaySession } from '@/hooks/play-sessions/use-play-sessions';
import { useIsLoaded, useRecord } from '@/hooks/use-records';
import { estimateCollection } from '@/stores/estimates/estimates';
import { upgradeSnapshot } from '@/utils/estimates/displayed-estimate';
import { estimateIfValid } from '@/utils/play-sessions/session-snapshot';

type EstimateResultScreenProps = StaticScreenProps<{ estimateId: string; shouldAskAi?: boolean }>;

export function EstimateResultScreen({ route }: EstimateResultScreenProps): ReactElement {
  const { estimateId, shouldAskAi = false } = route.params;
  const estimate = useRecord(estimateCollection, estimateId);
  const isEstimateLoaded = useIsLoaded(estimateCollection, { ids: [estimateId] });
  const { session, isLoading } = usePlaySession(estimate?.sessionId);
  const model = useModel(estimate?.modelId ?? session?.modelId);
  if (!estimate || !session || model?.kind !== 'slot')
    return <MissingRecord isLoading={isLoading || !isEstimateLoaded} />;

  const snapshot = upgradeSnapshot(model, estimate.snapshot);
  const deviceEstimate = estimateIfValid(model, snapshot);
  if (!deviceEstimate) return <MissingRecord />;

  return (
    <EstimateResult
      session={session}
      model={model}
      estimate={{ ...estimate, snapshot }}
      deviceEstimate={deviceEstimate}
      shouldAskAi={shouldAskAi}
    />
  );
}
