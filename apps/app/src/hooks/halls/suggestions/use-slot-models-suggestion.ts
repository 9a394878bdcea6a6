import type { ModelUnits } from '@rokuscope/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createHallSuggestion, getHall } from '@/api/generated/client';
import { useModels } from '@/hooks/models/use-models';

/** The mutation takes a hall's slot models. A suggestion replaces the whole list, so it repeats the pachinko models. */
export function useSlotModelsSuggestion(
  hallId: string,
  observedOn: string,
): UseMutationResult<void, Error, ModelUnits[]> {
  const models = useModels();
  return useMutation({
    mutationFn: async (slotEntries) => {
      const pachinkoEntries = (await getHall(hallId)).installedModels.filter(({ modelId }) =>
        models.some(({ id, kind }) => id === modelId && kind === 'pachinko'),
      );
      await createHallSuggestion({
        kind: 'installedModels',
        hallId,
        installedModels: [...slotEntries, ...pachinkoEntries],
        observedOn,
      });
    },
  });
}
