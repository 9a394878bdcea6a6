import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Station } from '@/api/generated/client';
import { Card, Icon, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getPrefectureName, getStationName, usesLatinPlaceNames } from '@/utils/halls/place-names';
import { joinDetails } from '@/utils/join-details';

type StationSuggestionsProps = { stations: Station[]; onSelect: (station: Station) => void };

export function StationSuggestions({ stations, onSelect }: StationSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {stations.map((station) => (
        <Card
          key={station.id}
          tone="secondary"
          onPress={() => onSelect(station)}
          className="flex-row items-center gap-2.5 px-3 py-2"
        >
          <Icon name="train" color="onSecondaryContainer" />
          <View>
            <Text variant="labelSmall">
              {t('halls.station', { name: getStationName(station, language) })}
            </Text>
            <Text variant="caption" color="textTertiary">
              {joinDetails(
                usesLatinPlaceNames(language) && station.nameLatin && station.name,
                getPrefectureName(station.prefecture, language),
              )}
            </Text>
          </View>
        </Card>
      ))}
    </ScrollView>
  );
}
