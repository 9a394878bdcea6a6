import { useNavigation } from '@react-navigation/native';
import type { ModelUnits } from '@rokuscope/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createHallSuggestion, getHall, type HallChange } from '@/api/generated/client';
import { useRequireMember } from '@/hooks/account/use-account';
import { useModels } from '@/hooks/models/use-models';
import { refreshOwnSuggestions } from './use-own-suggestions';

export function useHallSuggestion(): UseMutationResult<void, Error, HallChange> {
  return useMutation({
    mutationFn: (change: HallChange) => createHallSuggestion(change),
    onSuccess: refreshOwnSuggestions,
  });
}

/**
 * Suggests the mutation's argument as the hall's complete list of slot models on `observedOn`. baseModels omits the
 * catalogued pachinko models, so that the suggestion does not remove them.
 */
export function useSlotModelsSuggestion(
  hallId: string,
  observedOn: string,
): UseMutationResult<void, Error, ModelUnits[]> {
  const models = useModels();
  return useMutation({
    mutationFn: async (slotEntries) => {
      const baseModels = (await getHall(hallId)).installedModels.filter(
        ({ modelId }) => !models.some(({ id, kind }) => id === modelId && kind === 'pachinko'),
      );
      await createHallSuggestion({
        kind: 'installedModels',
        hallId,
        installedModels: slotEntries,
        baseModels,
        observedOn,
      });
    },
    onSuccess: refreshOwnSuggestions,
  });
}

export type SheetTopic = 'menu' | 'hours' | 'machineCounts' | 'position' | 'closure' | 'reopening';

/** 'installedModels' opens the SuggestModels screen; every other topic opens a sheet. */
export type SuggestionTopic = SheetTopic | 'installedModels';

type SuggestionTopicState = {
  topic: SheetTopic | undefined;
  openTopic: (topic: SuggestionTopic) => void;
  closeTopic: () => void;
};

/** Tracks which suggestion form of a hall is open. A guest signs in first. */
export function useSuggestionTopic(hallId: string): SuggestionTopicState {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const [topic, setTopic] = useState<SheetTopic>();
  const closeTopic = (): void => setTopic(undefined);

  function openTopic(newTopic: SuggestionTopic): void {
    closeTopic();
    requireMember(() =>
      newTopic === 'installedModels' ? navigation.navigate('SuggestModels', { hallId }) : setTopic(newTopic),
    );
  }

  return { topic, openTopic, closeTopic };
}
