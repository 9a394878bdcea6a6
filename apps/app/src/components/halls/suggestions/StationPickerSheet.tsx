import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Station } from '@/api/generated/client';
import { BottomSheet, List, ListRow, SearchField, Text } from '@/components/ui';
import { useStations } from '@/hooks/halls/use-stations';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useLanguage } from '@/hooks/use-language';
import { getPrefectureName, getStationName } from '@/utils/halls/place-names';

type StationPickerSheetProps = { onSelect: (station: Station) => void; onClose: () => void };

export function StationPickerSheet({ onSelect, onClose }: StationPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const stations = useStations(useDebouncedValue(text.trim()), undefined);
  return (
    <BottomSheet title={t('hallSuggestions.nearestStation')} onClose={onClose} hasList>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('hallSuggestions.stationPlaceholder')}
        className="mx-4 mb-1"
      />
      <List
        data={stations}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: station }) => (
          <ListRow
            icon="train"
            tone="info"
            title={t('halls.station', { name: getStationName(station, language) })}
            description={getPrefectureName(station.prefecture, language)}
            onPress={() => onSelect(station)}
          />
        )}
        ListEmptyComponent={
          <Text variant="caption" color="textTertiary" className="py-2">
            {t('hallSuggestions.stationSearchHint')}
          </Text>
        }
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
    </BottomSheet>
  );
}
