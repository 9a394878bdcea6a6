import { getDistanceMeters, normalizeSearchText } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  BottomSheet,
  EmptyState,
  ErrorState,
  ListRow,
  SearchField,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useHallList } from '@/hooks/halls/use-hall-list';
import { useRecentHalls } from '@/hooks/halls/use-recent-halls';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatDistance } from '@/utils/format-distance';
import { matchesQuery } from '@/utils/halls/filter-halls';
import { createPrivateHall, isPrivateHallId, type HallReference } from '@/utils/halls/hall-reference';
import { joinDetails } from '@/utils/join-details';
import { HallListSkeleton } from './HallListSkeleton';

const MAX_RECENT_HALL_COUNT = 6;

type HallPickerSheetProps = {
  allowsPrivateHall: boolean;
  isClearable: boolean;
  onSelect: (hall: HallReference | null) => void;
  onClose: () => void;
};

export function HallPickerSheet({
  allowsPrivateHall,
  isClearable,
  onSelect,
  onClose,
}: HallPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const { position } = useUserPosition({ shouldPrompt: false });
  const hasFilter = query !== '' || position !== undefined;
  const {
    items: halls,
    error,
    isPaused,
    refreshList,
  } = useHallList(hasFilter ? { query, origin: position } : undefined);
  const recentHalls = useRecentHalls()
    .filter(({ id, name }) => (allowsPrivateHall || !isPrivateHallId(id)) && matchesQuery(text, name))
    .slice(0, MAX_RECENT_HALL_COUNT);
  const privateHall = createPrivateHall(text);
  const canAddPrivateHall =
    allowsPrivateHall &&
    normalizeSearchText(text) !== '' &&
    !recentHalls.some(({ id }) => id === privateHall.id);

  function renderListedHalls(): ReactElement {
    if (!halls)
      return error || isPaused ? <ErrorState error={error} onRetry={refreshList} /> : <HallListSkeleton />;
    if (halls.length === 0)
      return <EmptyState icon="search" title={t('halls.noMatchTitle')} message={t('halls.noMatchBody')} />;
    return (
      <>
        <SectionTitle title={t(query === '' ? 'halls.nearby' : 'halls.results')} />
        {halls.map((hall) => (
          <ListRow
            key={hall.id}
            title={hall.name}
            description={joinDetails(
              position && formatDistance(getDistanceMeters(position, hall)),
              hall.address,
            )}
            onPress={() => onSelect(hall)}
          />
        ))}
        <Text variant="caption" color="textTertiary" className="py-3 text-center">
          {t('halls.refineHint')}
        </Text>
      </>
    );
  }

  return (
    <BottomSheet title={t('halls.pickerTitle')} onClose={onClose}>
      {/* A constant height keeps the search field still while the results change. */}
      <View className="gap-3" style={{ minHeight: windowHeight * 0.9 }}>
        <SearchField value={text} onChangeText={setText} placeholder={t('halls.pickerPlaceholder')} />
        {text === '' && (
          <Text variant="caption" color="textTertiary">
            {t(allowsPrivateHall ? 'halls.privateHint' : 'halls.listedOnlyHint')}
          </Text>
        )}
        {isClearable && text === '' && (
          <ListRow
            icon="close"
            tone="neutral"
            title={t('halls.clearSelection')}
            onPress={() => onSelect(null)}
          />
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
        {hasFilter && <View>{renderListedHalls()}</View>}
      </View>
    </BottomSheet>
  );
}
