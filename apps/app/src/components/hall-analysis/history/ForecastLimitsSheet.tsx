import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '@/components/estimates/Disclaimer';
import { BottomSheet, IconBadge, Text } from '@/components/ui';

const PARAGRAPHS = [
  { key: 'aboutMethod', icon: 'analytics' },
  { key: 'aboutRanking', icon: 'dice' },
  { key: 'aboutDays', icon: 'calendar' },
  { key: 'aboutGroups', icon: 'albums' },
  { key: 'aboutOmitted', icon: 'remove-circle' },
  { key: 'aboutStars', icon: 'star' },
] as const;

type ForecastLimitsSheetProps = { onClose: () => void };

export function ForecastLimitsSheet({ onClose }: ForecastLimitsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('forecast.limitsTitle')} onClose={onClose}>
      {PARAGRAPHS.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3">
          <IconBadge icon={icon} tone="secondary" size={32} />
          <Text variant="bodySmall" color="textSecondary" className="flex-1 self-center">
            {t(`forecast.${key}`)}
          </Text>
        </View>
      ))}
      <Disclaimer />
    </BottomSheet>
  );
}
