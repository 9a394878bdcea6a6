import type { Coordinates } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Tag, Text } from '@/components/ui';
import { formatHallDistance } from '@/utils/halls/format-hall-distance';
import { OpenStatusTag } from './OpenStatusTag';

type HallHeadingProps = { hall: Hall; userPosition: Coordinates | undefined };

export function HallHeading({ hall, userPosition }: HallHeadingProps): ReactElement {
  const { t } = useTranslation();
  const distance = userPosition && formatHallDistance(userPosition, hall);
  return (
    <View className="gap-1">
      <Text role="heading" variant="headline" selectable>
        {hall.name}
      </Text>
      <Text variant="bodySmall" color="textSecondary" selectable>
        {hall.address}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        <OpenStatusTag hall={hall} />
        {distance !== undefined && (
          <Tag tone="info" icon="navigate" label={t('halls.distanceFromUser', { distance })} />
        )}
      </View>
    </View>
  );
}
