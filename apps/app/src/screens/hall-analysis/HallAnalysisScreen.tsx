import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/app/MissingRecord';
import { HallAnalysisResult } from '@/components/hall-analysis/HallAnalysisResult';
import { useIsLoaded, useRecord } from '@/hooks/use-records';
import { hallAnalysisCollection } from '@/stores/hall-analysis/hall-analyses';

type HallAnalysisScreenProps = StaticScreenProps<{ analysisId: string; shouldAskAi?: boolean }>;

export function HallAnalysisScreen({ route }: HallAnalysisScreenProps): ReactElement {
  const { analysisId, shouldAskAi = false } = route.params;
  const analysis = useRecord(hallAnalysisCollection, analysisId);
  const isLoaded = useIsLoaded(hallAnalysisCollection, { ids: [analysisId] });
  if (!analysis) return <MissingRecord isLoading={!isLoaded} />;
  return <HallAnalysisResult analysis={analysis} shouldAskAi={shouldAskAi && analysis.summary === null} />;
}
