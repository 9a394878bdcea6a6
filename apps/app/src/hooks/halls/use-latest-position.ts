import { useState } from 'react';
import type { Position } from '@/adapters/location';
import { useUserPosition } from './use-user-position';

type LatestPosition = { position: Position | undefined; reportPosition: (position: Position) => void };

/** Returns the player's position. One that is reported, such as a check-in's, applies until the screen's next fix. */
export function useLatestPosition(): LatestPosition {
  const { position } = useUserPosition({ shouldPrompt: false });
  const [report, setReport] = useState<{ position: Position; replacedPosition: Position | undefined }>();
  return {
    position: report && report.replacedPosition === position ? report.position : position,
    reportPosition: (reportedPosition) =>
      setReport({ position: reportedPosition, replacedPosition: position }),
  };
}
