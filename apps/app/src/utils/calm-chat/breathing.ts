export const EXERCISE_SECONDS = 60;
export const PHASE_SECONDS = { inhale: 4, exhale: 6 };

const CYCLE_SECONDS = PHASE_SECONDS.inhale + PHASE_SECONDS.exhale;

export type BreathingStep = { phase: keyof typeof PHASE_SECONDS; remainingSeconds: number };

export function getBreathingStep(elapsedSeconds: number): BreathingStep {
  const cycleSeconds = elapsedSeconds % CYCLE_SECONDS;
  return cycleSeconds < PHASE_SECONDS.inhale
    ? { phase: 'inhale', remainingSeconds: PHASE_SECONDS.inhale - cycleSeconds }
    : { phase: 'exhale', remainingSeconds: CYCLE_SECONDS - cycleSeconds };
}
