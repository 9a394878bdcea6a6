import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, LineChart, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { accumulateBalance, type BalanceGroup } from '@/utils/balance/groups';
import { formatCalendarDate } from '@/utils/calendar';
import { formatSignedYen } from '@/utils/format-number';

type CumulativeCardProps = {
  /** At least one day, newest first. */
  days: BalanceGroup[];
};

export function CumulativeCard({ days }: CumulativeCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const cumulativeYen = accumulateBalance(days);
  const axisDates = [days[days.length - 1].key, days[0].key];
  return (
    <Card>
      <View>
        <Text role="heading" variant="label">
          {t('balance.cumulative')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('balance.range', {
            min: formatSignedYen(Math.min(...cumulativeYen)),
            max: formatSignedYen(Math.max(...cumulativeYen)),
          })}
        </Text>
      </View>
      <LineChart
        points={cumulativeYen.map((y, x) => ({ x, y }))}
        referenceY={0}
        height={128}
        color="secondary"
        isFilled
        accessibilityLabel={t('balance.cumulative')}
      />
      <View className="flex-row justify-between">
        {axisDates.map((date, index) => (
          <Text key={index} variant="caption" color="textTertiary">
            {formatCalendarDate(date, 'PP', language)}
          </Text>
        ))}
      </View>
    </Card>
  );
}
