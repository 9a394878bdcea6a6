import { useNavigation } from '@react-navigation/native';
import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Station } from '@/api/generated/client';
import { Chip, IconButton, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import type { HallScope } from '@/stores/halls/hall-search';
import { getPrefectureName, getStationName } from '@/utils/halls/place-names';

type HallListHeaderProps = {
  scope: HallScope;
  model: MachineModel | undefined;
  /** The station that distances are measured from. */
  station: Station | undefined;
  hasQuery: boolean;
  hasPosition: boolean;
  onChangeScope: (scope: HallScope) => void;
};

export function HallListHeader({
  scope,
  model,
  station,
  hasQuery,
  hasPosition,
  onChangeScope,
}: HallListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isFavorites = scope.kind === 'favorites';

  function describeScope(): { title: string; order?: string } {
    switch (scope.kind) {
      case 'favorites':
        return { title: t('halls.favorites') };
      case 'prefecture':
        return { title: t('halls.inPrefecture', { name: getPrefectureName(scope.prefecture, language) }) };
      case 'station':
        return {
          title: t('halls.nearStation', { name: getStationName(scope.origin, language) }),
        };
      case 'mapArea':
        return { title: t('halls.inMapArea'), order: t('halls.fromMapCenter') };
      case 'user':
        return hasPosition
          ? { title: t('halls.nearby'), order: t('halls.fromUser') }
          : { title: t('halls.allHalls') };
    }
  }

  const { title, order: scopeOrder } = describeScope();
  const order = station ? t('halls.fromStation', { name: getStationName(station, language) }) : scopeOrder;
  // The caption names the filtered model, because the expanded list hides ModelFilterChip.
  const caption = model ? t('halls.withModel', { name: getShortModelName(model, language) }) : order;
  // Only the two buttons receive touches, because the header overlaps the handle of MapListLayout.
  return (
    <View pointerEvents="box-none" className="min-h-12 flex-row items-center gap-1 px-4 pb-2">
      <View pointerEvents="none" className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {hasQuery && !isFavorites ? t('halls.results') : title}
        </Text>
        {caption && (
          <Text variant="caption" color={model ? 'onPrimaryContainer' : 'textTertiary'} numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      <IconButton
        icon={isFavorites ? 'star' : 'star-outline'}
        color={isFavorites ? 'warning' : 'textSecondary'}
        label={t('halls.favorites')}
        isSelected={isFavorites}
        onPress={() => onChangeScope({ kind: isFavorites ? 'user' : 'favorites' })}
      />
      <Chip label={t('models.title')} onPress={() => navigation.navigate('Models')} />
    </View>
  );
}
