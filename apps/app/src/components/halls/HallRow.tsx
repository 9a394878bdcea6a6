import { useNavigation } from '@react-navigation/native';
import { isActiveHall, type Coordinates } from '@rokuscope/shared';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Icon, Tag, Text } from '@/components/ui';
import { useFavoriteHallIds } from '@/hooks/halls/use-favorite-halls';
import { formatHallDistance } from '@/utils/halls/format-hall-distance';
import { joinDetails } from '@/utils/join-details';
import { OpenStatusTag } from './OpenStatusTag';

type HallRowProps = {
  hall: Hall;
  origin: Coordinates | undefined;
  hasMission: boolean;
  isSelected?: boolean;
};

export function HallRow({ hall, origin, hasMission, isSelected = false }: HallRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFavorite = useFavoriteHallIds().includes(hall.id);
  const { openTime, slotCount, pachinkoCount } = hall;
  const machineCounts = joinDetails(
    Boolean(slotCount) && t('halls.slotCount', { count: slotCount }),
    Boolean(pachinkoCount) && t('halls.pachinkoCount', { count: pachinkoCount }),
  );

  return (
    <Pressable
      role="button"
      testID={isSelected ? 'selected-hall-row' : 'hall-row'}
      onPress={() => navigation.navigate('Hall', { hallId: hall.id })}
      className={clsx(
        'flex-row items-center gap-2 py-3 active:opacity-60',
        isSelected
          ? 'mx-2 rounded-card border border-primary/50 bg-primaryContainer/50 px-2'
          : 'border-b border-border',
      )}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" numberOfLines={2} className="shrink">
            {hall.name}
          </Text>
          {isFavorite && <Icon name="star" size={14} color="warning" />}
        </View>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {machineCounts || hall.address}
        </Text>
        {(openTime !== null || !isActiveHall(hall) || hasMission) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            <OpenStatusTag hall={hall} />
            {hasMission && <Tag tone="primary" icon="gift" label={t('halls.mission')} />}
          </View>
        )}
      </View>
      {origin && (
        <Text variant="number" testID="hall-distance">
          {formatHallDistance(origin, hall)}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color="textTertiary" />
    </Pressable>
  );
}
