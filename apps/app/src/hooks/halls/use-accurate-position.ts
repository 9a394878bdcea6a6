import { MAX_CHECKIN_ACCURACY_M } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import type { LocationFailure, Position } from '@/adapters/location';
import { useAdapters } from '@/hooks/use-adapters';

export type PositionFailure = LocationFailure | 'inaccurate';

type AccuratePosition = {
  /** `onFound` is not called once the component has unmounted. */
  requestPosition: (onFound: (position: Position) => void) => void;
  isLocating: boolean;
  failure: PositionFailure | undefined;
};

/** Requests a new position, and fails with 'inaccurate' when its accuracyM exceeds MAX_CHECKIN_ACCURACY_M. */
export function useAccuratePosition(): AccuratePosition {
  const { location } = useAdapters();
  const { mutate, data, isPending } = useMutation({
    mutationFn: async (): Promise<Position | PositionFailure> => {
      const result = await location.getPosition();
      return typeof result !== 'string' && result.accuracyM > MAX_CHECKIN_ACCURACY_M ? 'inaccurate' : result;
    },
  });
  return {
    requestPosition: (onFound) =>
      mutate(undefined, {
        onSuccess: (result) => {
          if (typeof result !== 'string') onFound(result);
        },
      }),
    isLocating: isPending,
    failure: typeof data === 'string' ? data : undefined,
  };
}
