import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Position } from '@/adapters/location';
import type { Station } from '@/api/generated/client';
import { Card, FieldError, OptionRow, Text } from '@/components/ui';
import { useAccuratePosition } from '@/hooks/halls/use-accurate-position';
import { useLanguage } from '@/hooks/use-language';
import { getStationName } from '@/utils/halls/place-names';
import { PositionFailureNotice } from './PositionFailureNotice';
import { StationPickerSheet } from './StationPickerSheet';

type HallPositionFieldProps = {
  value: Position | Station | null;
  error: string | undefined;
  onChange: (value: Position | Station | null) => void;
};

/** Locates a hall exactly, from inside it, or approximately, by its nearest station. */
export function HallPositionField({ value, error, onChange }: HallPositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { requestPosition, isLocating, failure } = useAccuratePosition();
  const [isChoosingStation, setIsChoosingStation] = useState(false);
  const station = value && 'name' in value ? value : undefined;

  function selectUserPosition(): void {
    onChange(null);
    requestPosition(onChange);
  }

  function selectStation(selectedStation: Station): void {
    setIsChoosingStation(false);
    onChange(selectedStation);
  }

  return (
    <View className="gap-1.5">
      <Text variant="bodySmall" color="textSecondary">
        {t('hallSuggestions.position')}
      </Text>
      <FieldError message={error} />
      {failure && !value && <PositionFailureNotice failure={failure} />}
      <Card className="px-4 py-1">
        <OptionRow
          title={t('hallSuggestions.insideHall')}
          description={t(isLocating ? 'hallSuggestions.locating' : 'hallSuggestions.insideHint')}
          isSelected={value !== null && !station}
          isDisabled={isLocating}
          onPress={selectUserPosition}
        />
        <OptionRow
          title={
            station
              ? t('halls.nearStation', { name: getStationName(station, language) })
              : t('hallSuggestions.nearestStation')
          }
          description={t('hallSuggestions.stationHint')}
          isSelected={station !== undefined}
          isDisabled={isLocating}
          onPress={() => setIsChoosingStation(true)}
        />
      </Card>
      {isChoosingStation && (
        <StationPickerSheet onSelect={selectStation} onClose={() => setIsChoosingStation(false)} />
      )}
    </View>
  );
}
