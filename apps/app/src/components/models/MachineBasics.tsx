import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card, IconBadge, Notice, Text, type IconName } from '@/components/ui';
import { getBasicsTopics, getPlaySteps, type BasicsTopic } from '@/utils/models/machine-basics';

const TOPIC_ICONS: Record<BasicsTopic, IconName> = {
  bonus: 'star',
  assistTime: 'navigate',
  replayTime: 'repeat',
  bonusTrigger: 'link',
  specialTime: 'timer',
  kakuhen: 'infinite',
  smart: 'card',
  settings: 'options',
  firstHits: 'calculator',
  spinRate: 'speedometer',
};

type MachineBasicsProps = { model: MachineModel };

export function MachineBasics({ model }: MachineBasicsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-3 px-4 pb-1 pt-4">
        <Text role="heading" variant="label">
          {t('models.basics')}
        </Text>
        {getBasicsTopics(model).map((topic) => (
          <View key={topic} accessible className="flex-row gap-3">
            <IconBadge icon={TOPIC_ICONS[topic]} size={36} />
            <View className="flex-1 gap-0.5">
              <Text variant="labelSmall">{t(`models.${topic}Title`)}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(`models.${topic}Body`)}
              </Text>
            </View>
          </View>
        ))}
        <GlossaryTerm term="dataCounter" />
      </Card>
      <Card>
        <Text role="heading" variant="label">
          {t('models.howToPlay')}
        </Text>
        {getPlaySteps(model).map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-secondaryContainer">
              <Text variant="number" color="onSecondaryContainer">
                {index + 1}
              </Text>
            </View>
            <Text variant="bodySmall" color="textSecondary" className="flex-1">
              {t(`models.${step}Step`)}
            </Text>
          </View>
        ))}
      </Card>
      <Notice icon="wallet-outline" message={t('models.budgetAdvice')} />
    </>
  );
}
