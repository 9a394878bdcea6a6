import type { Coordinates } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConfirmationDates, Hall } from '@/api/generated/client';
import { Button, Card, ListRow, Notice, SectionTitle, Text } from '@/components/ui';
import type { SuggestionTopic } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { useConfirmationLabel } from '@/hooks/halls/use-confirmation-label';
import { formatNumber } from '@/utils/format-number';
import { HallMap } from './HallMap';

/** Wide enough to include the nearest station in most towns. */
const MAP_ZOOM = 11.6;
const APPROXIMATE_MAP_ZOOM = 9;

type HallDetailsCardProps = {
  hall: Hall;
  confirmationDates: ConfirmationDates | undefined;
  userPosition: Coordinates | undefined;
  onSuggest: (topic: SuggestionTopic) => void;
};

/** Shows the hall's position on a map, and its hours and machine counts unless they are null. */
export function HallDetailsCard({
  hall,
  confirmationDates,
  userPosition,
  onSuggest,
}: HallDetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const getConfirmationLabel = useConfirmationLabel();
  const { lat, lng, isLocationApproximate } = hall;
  const formatCount = (count: number | null): string | null =>
    count === null ? null : t('halls.units', { units: formatNumber(count) });
  const rows = [
    {
      name: 'hours',
      topic: 'hours',
      title: t('halls.hours'),
      value: hall.openTime && `${hall.openTime}–${hall.closeTime}`,
    },
    {
      name: 'slotCount',
      topic: 'machineCounts',
      title: t('playSessions.slot'),
      value: formatCount(hall.slotCount),
    },
    {
      name: 'pachinkoCount',
      topic: 'machineCounts',
      title: t('playSessions.pachinko'),
      value: formatCount(hall.pachinkoCount),
    },
  ] as const;
  const knownRows = rows.filter(({ value }) => value !== null);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionTitle title={t('halls.details')} />
        <Text variant="caption" color="textTertiary">
          {getConfirmationLabel(confirmationDates?.position ?? confirmationDates?.isClosed)}
        </Text>
      </View>
      <Card className="">
        <View pointerEvents="none" className="h-36 border-b border-border">
          <HallMap
            camera={{ lat, lng, zoom: isLocationApproximate ? APPROXIMATE_MAP_ZOOM : MAP_ZOOM }}
            halls={[]}
            selection={hall}
            userPosition={userPosition}
          />
        </View>
        {isLocationApproximate && (
          <View className="px-4 pt-4">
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
                onPress={() => onSuggest('position')}
              />
            </Notice>
          </View>
        )}
        <View className="px-4 py-1">
          {knownRows.length === 0 && (
            <View className="gap-1 py-3">
              <Text variant="labelSmall">{t('halls.noDetailsTitle')}</Text>
              <Text variant="caption" color="textTertiary">
                {t('halls.noDetailsBody')}
              </Text>
            </View>
          )}
          {knownRows.map(({ name, topic, title, value }) => (
            <ListRow
              key={name}
              title={title}
              description={getConfirmationLabel(confirmationDates?.[name])}
              accessory={<Text variant="number">{value}</Text>}
              onPress={() => onSuggest(topic)}
            />
          ))}
          <View className="border-t border-border pt-1">
            <Button
              variant="plain"
              size="small"
              icon="create-outline"
              label={t('hallSuggestions.suggestEdit')}
              onPress={() => onSuggest('menu')}
            />
          </View>
        </View>
      </Card>
    </View>
  );
}
