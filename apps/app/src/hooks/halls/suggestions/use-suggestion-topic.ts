import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRequireMember } from '@/hooks/account/use-require-member';

export type SheetTopic = 'menu' | 'hours' | 'machineCounts' | 'position' | 'closure';

/** The installed models have a screen instead of a sheet. */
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
