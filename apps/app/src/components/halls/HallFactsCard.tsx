import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Card, IconBadge, Stat, Text } from '@/components/ui';
import { formatNumber } from '@/utils/format-number';

type HallFactsCardProps = { hall: Hall };

export function HallFactsCard({
  hall: { openTime, closeTime, slotCount, pachinkoCount },
}: HallFactsCardProps): ReactElement {
  const { t } = useTranslation();

  if (openTime === null && slotCount === null && pachinkoCount === null) {
    return (
      <Card className="flex-row gap-3 p-4">
        <IconBadge icon="storefront" tone="neutral" size={36} />
        <View className="flex-1 gap-1">
          <Text variant="labelSmall">{t('halls.noFactsTitle')}</Text>
          <Text variant="caption" color="textTertiary">
            {t('halls.noFactsBody')}
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <Card className="flex-row flex-wrap gap-3 p-4">
      {openTime !== null && (
        <Stat label={t('halls.hours')} value={`${openTime}–${closeTime}`} className="grow" />
      )}
      {slotCount !== null && (
        <Stat
          label={t('playSessions.slot')}
          value={t('halls.units', { units: formatNumber(slotCount) })}
          className="grow"
        />
      )}
      {pachinkoCount !== null && (
        <Stat
          label={t('playSessions.pachinko')}
          value={t('halls.units', { units: formatNumber(pachinkoCount) })}
          className="grow"
        />
      )}
    </Card>
  );
}
