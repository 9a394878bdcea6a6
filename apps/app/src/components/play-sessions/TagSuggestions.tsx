import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { formatTags, MAX_TAG_COUNT, parseTags } from '@/utils/balance/tags';

type TagSuggestionsProps = { text: string; onChangeText: (text: string) => void };

/** Recently used tags. A press adds one to `text`, or removes it. */
export function TagSuggestions({ text, onChangeText }: TagSuggestionsProps): ReactElement {
  const recentTags = new Set(useRecentSessions()?.flatMap(({ tags = [] }) => tags));
  const typedTags = parseTags(text);

  function toggleTag(tag: string): void {
    onChangeText(
      formatTags(typedTags.includes(tag) ? typedTags.filter((other) => other !== tag) : [...typedTags, tag]),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {[...recentTags].slice(0, MAX_TAG_COUNT).map((tag) => (
        <Chip key={tag} label={tag} isSelected={typedTags.includes(tag)} onPress={() => toggleTag(tag)} />
      ))}
    </View>
  );
}
