import { getDistanceMeters } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Button, Card, Notice, Tag, Text } from '@/components/ui';
import { useConfirmationLabel } from '@/hooks/halls/use-confirmation-label';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { formatDistance } from '@/utils/format-distance';
import { HallMap } from './HallMap';
import { OpenStatusTag } from './OpenStatusTag';

/** Wide enough to include the nearest station in most towns. */
const MAP_ZOOM = 11.6;
const APPROXIMATE_MAP_ZOOM = 9;

type HallLocationCardProps = {
  hall: Hall;
  confirmationDate: string | undefined;
  onSuggestPosition: () => void;
};

export function HallLocationCard({
  hall,
  confirmationDate,
  onSuggestPosition,
}: HallLocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { position } = useUserPosition({ shouldPrompt: false });
  const getConfirmationLabel = useConfirmationLabel();
  const { lat, lng, openTime, isClosed } = hall;
  return (
    <Card className="">
      <View pointerEvents="none" className="h-40 border-b border-border">
        <HallMap
          camera={{ lat, lng, zoom: hall.isLocationApproximate ? APPROXIMATE_MAP_ZOOM : MAP_ZOOM }}
          halls={[]}
          selection={hall}
          userPosition={position}
        />
      </View>
      <View className="gap-2 p-4">
        <View className="gap-0.5">
          <Text role="heading" variant="headline" selectable>
            {hall.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary" selectable>
            {hall.address}
          </Text>
          {confirmationDate !== undefined && (
            <Text variant="caption" color="textTertiary">
              {getConfirmationLabel(confirmationDate)}
            </Text>
          )}
        </View>
        {(openTime !== null || isClosed || position) && (
          <View className="flex-row flex-wrap gap-1.5">
            <OpenStatusTag hall={hall} />
            {position && (
              <Tag
                tone="info"
                icon="navigate"
                label={t('halls.distanceFromUser', {
                  distance: formatDistance(getDistanceMeters(position, hall)),
                })}
              />
            )}
          </View>
        )}
        {hall.isLocationApproximate && !isClosed && (
          <Notice
            tone="warning"
            icon="locate"
            title={t('halls.approximate')}
            message={t('halls.approximateBody')}
          >
            <Button
              variant="secondary"
              size="small"
              label={t('hallSuggestions.insideHall')}
              onPress={onSuggestPosition}
            />
          </Notice>
        )}
      </View>
    </Card>
  );
}
