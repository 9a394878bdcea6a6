import { countCharacters, MAX_HALL_NAME_LENGTH, normalizeSearchText, searchHalls } from '@rokuscope/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { EmptyState, List, ListRow, SearchField, SectionTitle, Text } from '@/components/ui';
import { useHallDirectory } from '@/hooks/halls/use-hall-directory';
import { useRecentHalls } from '@/hooks/halls/use-recent-halls';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatHallDistance } from '@/utils/halls/format-hall-distance';
import {
  createPrivateHall,
  isPrivateHallId,
  matchesHallName,
  type HallReference,
} from '@/utils/halls/hall-reference';
import { joinDetails } from '@/utils/join-details';
import { DirectoryPlaceholder } from './DirectoryPlaceholder';
import { SuggestHallButton } from './SuggestHallButton';

const MAX_RECENT_HALL_COUNT = 6;
const NEARBY_HALL_COUNT = 20;

export type HallPickerProps = {
  allowsPrivateHall: boolean;
  initialText?: string;
  onSelect: (hall: HallReference) => void;
  /** When set, the picker shows a "No hall" row that calls it. */
  onClear?: () => void;
  onSuggestHall: (hallName: string) => void;
};

export function HallPicker({
  allowsPrivateHall,
  initialText = '',
  onSelect,
  onClear,
  onSuggestHall,
}: HallPickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const query = useDebouncedValue(text.trim());
  const { position } = useUserPosition({ shouldPrompt: false });
  const directory = useHallDirectory();
  const hasFilter = query !== '' || position !== undefined;
  const halls = useMemo(() => {
    const results = hasFilter ? searchHalls(directory.halls ?? [], { query, origin: position }) : [];
    return query === '' ? results.slice(0, NEARBY_HALL_COUNT) : results;
  }, [directory.halls, hasFilter, position, query]);
  const recentHalls = useRecentHalls()
    .filter((hall) => (allowsPrivateHall || !isPrivateHallId(hall.id)) && matchesHallName(hall, text))
    .slice(0, MAX_RECENT_HALL_COUNT);
  const privateHall = createPrivateHall(text);
  const canAddPrivateHall =
    allowsPrivateHall &&
    normalizeSearchText(text) !== '' &&
    countCharacters(privateHall.name) <= MAX_HALL_NAME_LENGTH &&
    !recentHalls.some(({ id }) => id === privateHall.id);

  function describeHall(hall: Hall): string {
    return joinDetails(
      hall.isUnconfirmed && t('halls.unconfirmed'),
      position && formatHallDistance(position, hall),
      hall.address,
    );
  }

  const header = (
    <View className="gap-3 pt-2">
      {text === '' && (
        <Text variant="caption" color="textTertiary">
          {t(allowsPrivateHall ? 'halls.privateHint' : 'halls.listedOnlyHint')}
        </Text>
      )}
      {onClear && text === '' && (
        <ListRow icon="close" tone="neutral" title={t('halls.clearSelection')} onPress={onClear} />
      )}
      {recentHalls.length > 0 && (
        <View>
          <SectionTitle title={t('halls.recent')} />
          {recentHalls.map((hall) => (
            <ListRow
              key={hall.id}
              icon={isPrivateHallId(hall.id) ? 'lock-closed' : 'location'}
              title={hall.name}
              description={isPrivateHallId(hall.id) ? t('halls.privateHall') : undefined}
              onPress={() => onSelect(hall)}
            />
          ))}
        </View>
      )}
      {canAddPrivateHall && (
        <ListRow
          icon="create-outline"
          title={t('halls.usePrivateHall', { name: privateHall.name })}
          description={t('halls.privateHall')}
          onPress={() => onSelect(privateHall)}
        />
      )}
      {halls.length > 0 && <SectionTitle title={t(query === '' ? 'halls.nearby' : 'halls.results')} />}
    </View>
  );
  const placeholder = directory.halls ? (
    <EmptyState icon="search" title={t('halls.noMatchTitle')} message={t('halls.noMatchBody')} />
  ) : (
    <DirectoryPlaceholder directory={directory} />
  );

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('halls.pickerPlaceholder')}
        className="mx-4 mb-1"
      />
      <List
        // A new search starts at the top of the list.
        key={query}
        data={halls}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow title={item.name} description={describeHall(item)} onPress={() => onSelect(item)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={hasFilter ? placeholder : null}
        ListFooterComponent={
          hasFilter && directory.halls ? <SuggestHallButton onPress={() => onSuggestHall(query)} /> : null
        }
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
    </>
  );
}
