import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConfirmationDates, Hall } from '@/api/generated/client';
import { Button, Card, ListRow, Tag, Text } from '@/components/ui';
import type { SuggestionTopic } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { useConfirmationLabel } from '@/hooks/halls/use-confirmation-label';
import { formatNumber } from '@/utils/format-number';

type HallFactsCardProps = {
  hall: Hall;
  confirmationDates: ConfirmationDates | undefined;
  onSuggest: (topic: SuggestionTopic) => void;
};

export function HallFactsCard({ hall, confirmationDates, onSuggest }: HallFactsCardProps): ReactElement {
  const { t } = useTranslation();
  const getConfirmationLabel = useConfirmationLabel();
  const formatCount = (count: number | null): string | null =>
    count === null ? null : t('halls.units', { units: formatNumber(count) });
  const facts = [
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

  return (
    <Card className="px-4 py-1">
      {facts.every(({ value }) => value === null) && (
        <View className="gap-1 border-b border-border py-3">
          <Text variant="labelSmall">{t('halls.noFactsTitle')}</Text>
          <Text variant="caption" color="textTertiary">
            {t('halls.noFactsBody')}
          </Text>
        </View>
      )}
      {facts.map(({ name, topic, title, value }) => (
        <ListRow
          key={name}
          title={title}
          description={getConfirmationLabel(confirmationDates?.[name])}
          accessory={
            value === null ? (
              <Tag tone="primary" icon="add" label={t('hallSuggestions.add')} />
            ) : (
              <Text variant="figure">{value}</Text>
            )
          }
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
    </Card>
  );
}
