import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Station } from '@/api/generated/client';
import { BottomSheet, ListRow, SearchField, Text } from '@/components/ui';
import { useStations } from '@/hooks/halls/use-stations';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useLanguage } from '@/hooks/use-language';
import { getPrefectureName, getStationName } from '@/utils/halls/place-names';

type StationPickerSheetProps = { onSelect: (station: Station) => void; onClose: () => void };

export function StationPickerSheet({ onSelect, onClose }: StationPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height: windowHeight } = useWindowDimensions();
  const [text, setText] = useState('');
  const stations = useStations(useDebouncedValue(text.trim()), undefined);
  return (
    <BottomSheet title={t('hallSuggestions.nearestStation')} onClose={onClose}>
      {/* A constant height keeps the search field still while the results change. */}
      <View className="gap-1" style={{ minHeight: windowHeight * 0.9 }}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('hallSuggestions.stationPlaceholder')}
        />
        {stations.map((station) => (
          <ListRow
            key={station.id}
            icon="train"
            tone="info"
            title={t('halls.station', { name: getStationName(station, language) })}
            description={getPrefectureName(station.prefecture, language)}
            onPress={() => onSelect(station)}
          />
        ))}
        {stations.length === 0 && (
          <Text variant="caption" color="textTertiary" className="py-2">
            {t('hallSuggestions.stationSearchHint')}
          </Text>
        )}
      </View>
    </BottomSheet>
  );
}
