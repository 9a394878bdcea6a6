import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EstimateResult } from '@/components/estimates/EstimateResult';
import { MissingRecord } from '@/components/app/MissingRecord';
import { useConflictRedirect } from '@/hooks/play-sessions/use-conflict-redirect';
import { useModel } from '@/hooks/models/use-models';
import { useRecord } from '@/hooks/use-records';
import { estimateCollection } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { estimateIfValid } from '@/utils/play-sessions/session-snapshot';

type EstimateResultScreenProps = StaticScreenProps<{ estimateId: string; shouldAskAi?: boolean }>;

export function EstimateResultScreen({ route }: EstimateResultScreenProps): ReactElement {
  const { estimateId, shouldAskAi = false } = route.params;
  const estimate = useRecord(estimateCollection, estimateId);
  const session = useRecord(playSessionCollection, estimate?.sessionId);
  const model = useModel(session?.modelId);
  useConflictRedirect();
  if (!estimate || !session || model?.kind !== 'slot') return <MissingRecord />;

  const deviceEstimate = estimateIfValid(model, estimate.snapshot);
  if (!deviceEstimate) return <MissingRecord />;

  return (
    <EstimateResult
      session={session}
      model={model}
      estimate={estimate}
      deviceEstimate={deviceEstimate}
      shouldAskAi={shouldAskAi}
    />
  );
}
