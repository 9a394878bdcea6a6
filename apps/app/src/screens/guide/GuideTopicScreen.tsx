import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SpeechButton } from '@/components/guide/SpeechButton';
import { SpeechFailureNotice } from '@/components/guide/SpeechFailureNotice';
import { StepCard } from '@/components/guide/StepCard';
import { Notice, Screen, ScreenFooter, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { GUIDE_TOPIC_IDS, GUIDE_TOPICS } from '@/constants/guide';
import { useGuideLanguage } from '@/hooks/guide/use-guide';
import { useSpeech } from '@/hooks/guide/use-speech';

export function GuideTopicScreen({ route }: StaticScreenProps<{ topicId: string }>): ReactElement {
  const { t } = useTranslation();
  const language = useGuideLanguage();
  const speech = useSpeech();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const stepOffsetsRef = useRef(new Map<string, number>());

  // A deep link can name an unknown topic.
  const topicId = GUIDE_TOPIC_IDS.find((id) => id === route.params.topicId) ?? 'firstVisit';
  const steps = GUIDE_TOPICS[topicId].map((id) => ({ id, text: t(`guide.${id}`) }));
  const { activeId } = speech;

  useEffect(() => {
    if (activeId)
      scrollViewRef.current?.scrollTo({
        y: stepOffsetsRef.current.get(activeId),
        animated: !isMotionReduced,
      });
  }, [activeId, isMotionReduced]);

  return (
    <Screen>
      <ScreenHeader title={t(`guide.${topicId}`)} subtitle={t(`guide.${topicId}.subtitle`)} />
      <ScreenScrollView ref={scrollViewRef}>
        {steps.map(({ id }, index) => (
          <View key={id} onLayout={({ nativeEvent }) => stepOffsetsRef.current.set(id, nativeEvent.layout.y)}>
            <StepCard stepId={id} stepNumber={index + 1} isSpeaking={id === activeId} />
          </View>
        ))}
        <Notice tone="neutral" message={t('guide.houseRules')} />
      </ScreenScrollView>
      <SpeechFailureNotice failure={speech.failure} />
      <ScreenFooter>
        <SpeechButton isPrimary speech={speech} utterances={steps} language={language} />
      </ScreenFooter>
    </Screen>
  );
}
