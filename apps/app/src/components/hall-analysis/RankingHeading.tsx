import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';

type RankingHeadingProps = { hasScores: boolean };

export function RankingHeading({ hasScores }: RankingHeadingProps): ReactElement {
  const { t } = useTranslation();
  const key = hasScores ? 'ranking' : 'unranked';
  return (
    <View className="gap-0.5 pt-1">
      <Text role="heading" variant="heading">
        {t(`hallAnalysis.${key}`)}
      </Text>
      <Text variant="caption" color="textTertiary">
        {t(`hallAnalysis.${key}Hint`)}
      </Text>
    </View>
  );
}
