import type { PlaySessionSnapshot, SettingEstimate, SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { describeReasons, type Reason } from '@/utils/estimates/describe-reasons';

const REASON_STYLES: Record<Reason['kind'], { icon: IconName; tone: Tone }> = {
  high: { icon: 'arrow-up', tone: 'success' },
  low: { icon: 'arrow-down', tone: 'error' },
  neutral: { icon: 'remove', tone: 'neutral' },
  excluded: { icon: 'warning', tone: 'warning' },
  reference: { icon: 'information', tone: 'neutral' },
  confirmation: { icon: 'trophy', tone: 'warning' },
  hint: { icon: 'bulb', tone: 'info' },
  shift: { icon: 'swap-horizontal', tone: 'secondary' },
};

type ReasonsCardProps = { model: SlotModel; snapshot: PlaySessionSnapshot; estimate: SettingEstimate };

export function ReasonsCard({ model, snapshot, estimate }: ReasonsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('estimate.reasons')}
      </Text>
      {describeReasons({ model, t, language }, snapshot, estimate).map(({ kind, title, explanation }) => (
        <View key={title} className="flex-row items-center gap-3">
          <IconBadge size={32} {...REASON_STYLES[kind]} />
          <View className="flex-1">
            <Text variant="labelSmall">{title}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {explanation}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
