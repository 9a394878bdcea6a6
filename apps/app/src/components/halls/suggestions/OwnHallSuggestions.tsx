import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionTitle } from '@/components/ui';
import { useOwnHallSuggestions } from '@/hooks/halls/suggestions/use-own-suggestions';
import { OwnSuggestionCard } from './OwnSuggestionCard';

const SHOWN_SUGGESTION_COUNT = 3;

type OwnHallSuggestionsProps = { hallId: string };

/** Lists the member's newest suggestions about `hallId`. Renders nothing when there are none. */
export function OwnHallSuggestions({ hallId }: OwnHallSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestions = useOwnHallSuggestions(hallId);
  if (suggestions.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle title={t('mySuggestions.title')} />
      {suggestions.slice(0, SHOWN_SUGGESTION_COUNT).map((suggestion) => (
        <OwnSuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
      {suggestions.length > SHOWN_SUGGESTION_COUNT && (
        <Button
          variant="plain"
          size="small"
          label={t('mySuggestions.showAll')}
          onPress={() => navigation.navigate('MySuggestions')}
        />
      )}
    </View>
  );
}
