import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapViewProps } from '@/adapters/map';
import { Icon, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { MAP_ATTRIBUTION } from '@/utils/halls/map/base-style';
import { usesLatinPlaceNames } from '@/utils/halls/place-names';

type HallMapProps = Omit<MapViewProps, 'hasLatinLabels' | 'onError'>;

/** Fills its parent. */
export function HallMap(props: HallMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters().map;
  const language = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-2">
        <Icon name="map-outline" size={28} color="textTertiary" />
        <Text variant="bodySmall" color="textTertiary">
          {t('halls.mapUnavailable')}
        </Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t('halls.map')} className="flex-1">
      <MapView {...props} hasLatinLabels={usesLatinPlaceNames(language)} onError={() => setHasFailed(true)} />
      <View pointerEvents="none" className="absolute bottom-1 left-3 rounded bg-background/70 px-1">
        <Text variant="caption" color="textTertiary" allowFontScaling={false} style={{ fontSize: 10 }}>
          {MAP_ATTRIBUTION}
        </Text>
      </View>
    </View>
  );
}
