import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import type { GuideStepId } from '@/constants/guide';
import { useGuideLanguage } from '@/hooks/guide/use-guide';
import { StepIllustration } from './StepIllustration';

type StepCardProps = { stepId: GuideStepId; stepNumber: number; isSpeaking: boolean };

export function StepCard({ stepId, stepNumber, isSpeaking }: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useGuideLanguage();
  return (
    <Card tone={isSpeaking ? 'primary' : undefined} className="p-0">
      <StepIllustration stepId={stepId} height={140} />
      <View className="flex-row gap-3 p-4">
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full',
            isSpeaking ? 'bg-primary' : 'bg-primaryContainer',
          )}
        >
          {isSpeaking ? (
            <Icon name="volume-high" size={16} color="onPrimary" />
          ) : (
            <Text variant="numberSmall" color="onPrimaryContainer">
              {stepNumber}
            </Text>
          )}
        </View>
        <Text accessibilityLanguage={language} className="flex-1 pt-0.5">
          {t(`guide.${stepId}`)}
        </Text>
      </View>
    </Card>
  );
}
