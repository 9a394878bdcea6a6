import { getDistanceMeters } from '@rokuscope/shared';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall, NewHallChange, PositionChange } from '@/api/generated/client';
import { Button } from '@/components/ui';
import { formatDistance } from '@/utils/format-distance';
import { getPinUrl } from '@/utils/halls/directions-url';
import { showToast } from '@/utils/toast';
import { ComparisonTable, type ComparisonRow } from './ComparisonTable';

const DEGREE_DIGITS = 4;

type PositionComparisonProps = { hall: Hall | null; change: PositionChange | NewHallChange };

export function PositionComparison({ hall, change }: PositionComparisonProps): ReactElement {
  const { t } = useTranslation();
  const approximateLabel = t('hallSuggestions.approximate');
  const rows: ComparisonRow[] = [
    {
      label: t('hallSuggestions.latitude'),
      current: hall?.lat.toFixed(DEGREE_DIGITS),
      suggested: change.lat.toFixed(DEGREE_DIGITS),
    },
    {
      label: t('hallSuggestions.longitude'),
      current: hall?.lng.toFixed(DEGREE_DIGITS),
      suggested: change.lng.toFixed(DEGREE_DIGITS),
    },
    {
      label: t('hallSuggestions.accuracy'),
      current: hall?.isLocationApproximate ? approximateLabel : undefined,
      suggested: change.accuracyM === null ? approximateLabel : `±${formatDistance(change.accuracyM)}`,
    },
  ];
  if (hall)
    rows.push({
      label: t('hallSuggestions.movement'),
      suggested: formatDistance(getDistanceMeters(hall, change)),
    });

  // The bundled map has no streets or buildings to check a position against.
  function openMapApp(): void {
    openURL(getPinUrl(change)).catch(() => showToast('error', t('halls.directionsFailed')));
  }

  return (
    <View>
      <ComparisonTable rows={rows} />
      <Button
        variant="plain"
        size="small"
        icon="map-outline"
        label={t('hallSuggestions.openInMaps')}
        onPress={openMapApp}
      />
    </View>
  );
}
