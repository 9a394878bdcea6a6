import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { GUIDE_TOPICS, type GuideTopicId } from '@/constants/guide';
import type { Tone } from '@/constants/theme';
import { StepIllustration } from './StepIllustration';

type TopicGridProps = { topicIds: GuideTopicId[]; tone?: Tone };

export function TopicGrid({ topicIds, tone }: TopicGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {topicIds.map((topicId, index) => (
        <Card
          key={topicId}
          tone={tone}
          onPress={() => navigation.navigate('GuideTopic', { topicId })}
          className={index === 0 && topicIds.length % 2 === 1 ? 'w-full' : 'grow basis-2/5'}
        >
          <StepIllustration stepId={GUIDE_TOPICS[topicId][0]} height={84} />
          <View className="px-3 py-2.5">
            <Text variant="label">{t(`guide.${topicId}`)}</Text>
            <Text variant="caption" color="textTertiary">
              {t(`guide.${topicId}.subtitle`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
