import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { EXERCISE_SECONDS, getBreathingStep, type BreathingStep } from '@/utils/calm-chat/breathing';

type Breathing = {
  /** Undefined before the start and after the end. */
  step: BreathingStep | undefined;
  elapsedSeconds: number;
  isFinished: boolean;
  startExercise: () => void;
  stopExercise: () => void;
};

export function useBreathing(): Breathing {
  const { t } = useTranslation();
  const [elapsedSeconds, setElapsedSeconds] = useState<number>();
  const isFinished = elapsedSeconds === EXERCISE_SECONDS;
  const isRunning = elapsedSeconds !== undefined && !isFinished;
  const step = isRunning ? getBreathingStep(elapsedSeconds) : undefined;
  const phase = step?.phase;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds((seconds = 0) => Math.min(seconds + 1, EXERCISE_SECONDS)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  useEffect(() => {
    if (!phase) return;
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(t(`calm.${phase}`));
  }, [phase, t]);

  return {
    step,
    elapsedSeconds: elapsedSeconds ?? 0,
    isFinished,
    startExercise: () => setElapsedSeconds(0),
    stopExercise: () => setElapsedSeconds(undefined),
  };
}
