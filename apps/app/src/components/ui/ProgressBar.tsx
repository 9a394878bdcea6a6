import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { COLORS } from '@/constants/theme';

type ProgressBarProps = { progress: number; color: string; height?: number };

export function ProgressBar({ progress, color, height = 10 }: ProgressBarProps): ReactElement {
  return (
    <Bar
      progress={progress}
      color={color}
      unfilledColor={COLORS.surfaceRaised}
      width={null}
      height={height}
      borderWidth={0}
      borderRadius={height / 2}
      animated={false}
    />
  );
}
