import { useState } from 'react';
import type { Position } from '@/adapters/location';
import { useUserPosition } from './use-user-position';

type LatestPosition = { position: Position | undefined; reportPosition: (position: Position) => void };

/**
 * Returns the player's position. A position passed to reportPosition, such as a check-in's, overrides it until
 * useUserPosition returns a different one.
 */
export function useLatestPosition(): LatestPosition {
  const { position } = useUserPosition({ shouldPrompt: false });
  const [report, setReport] = useState<{ position: Position; replacedPosition: Position | undefined }>();
  return {
    position: report && report.replacedPosition === position ? report.position : position,
    reportPosition: (reportedPosition) =>
      setReport({ position: reportedPosition, replacedPosition: position }),
  };
}
