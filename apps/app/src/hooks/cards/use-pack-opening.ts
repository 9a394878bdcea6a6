import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { openPack, type DrawnCard } from '@/api/generated/client';
import { TEAR_DURATION_MS } from '@/constants/cards';
import { refreshCardCollection } from './use-card-collection';

type OpeningStage = 'sealed' | 'tearing' | 'revealing' | 'summary';

type PackOpening = {
  stage: OpeningStage;
  cards: DrawnCard[];
  isPending: boolean;
  error: Error | null;
  requestCards: () => void;
  showSummary: () => void;
};

/** The pack tears only after the server has returned its cards. Reduced motion goes directly to the summary. */
export function usePackOpening(ownedPackId: string): PackOpening {
  const isMotionReduced = useReducedMotion();
  const [stage, setStage] = useState<OpeningStage>(isMotionReduced ? 'summary' : 'tearing');
  const { data, mutate, isPending, error } = useMutation({
    mutationFn: () => openPack(ownedPackId),
    onSuccess: () => void impactAsync(ImpactFeedbackStyle.Medium),
    onSettled: () => void refreshCardCollection(),
  });
  const currentStage = data ? stage : 'sealed';

  useEffect(() => {
    if (currentStage !== 'tearing') return;
    const timer = setTimeout(() => setStage('revealing'), TEAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [currentStage]);

  return {
    stage: currentStage,
    cards: data?.cards ?? [],
    isPending,
    error,
    requestCards: () => mutate(),
    showSummary: () => setStage('summary'),
  };
}
