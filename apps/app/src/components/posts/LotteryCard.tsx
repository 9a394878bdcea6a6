import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LotteryResult } from '@/api/generated/client';
import { Card, IconBadge, Text } from '@/components/ui';

type LotteryCardProps = { lottery: LotteryResult };

export function LotteryCard({ lottery: { drawnNumber, entrantCount } }: LotteryCardProps): ReactElement {
  const { t } = useTranslation();
  const [primaryText, secondaryText] = [
    drawnNumber !== null && t('feed.drawnNumber', { drawnNumber }),
    entrantCount !== null && t('feed.entrantCount', { count: entrantCount }),
  ].filter(Boolean);
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconBadge icon="ticket" tone="warning" size={40} />
      <View className="flex-1">
        <Text variant="caption" color="textTertiary">
          {t('feed.lotteryResult')}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="headline" color="warning">
            {primaryText}
          </Text>
          {secondaryText && (
            <Text variant="label" color="textSecondary">
              / {secondaryText}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
