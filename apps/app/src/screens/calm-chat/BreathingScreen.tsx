import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BreathingCircle } from '@/components/calm-chat/BreathingCircle';
import { KeepAwake } from '@/components/play-sessions/counter/KeepAwake';
import {
  Button,
  Icon,
  ProgressBar,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useBreathing } from '@/hooks/calm-chat/use-breathing';
import { EXERCISE_SECONDS, PHASE_SECONDS } from '@/utils/calm-chat/breathing';

export function BreathingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, elapsedSeconds, isFinished, startExercise, stopExercise } = useBreathing();
  const state = step?.phase ?? (isFinished ? 'finished' : 'ready');
  return (
    <Screen>
      {step && <KeepAwake />}
      <ScreenHeader title={t('calm.breathingTitle')} />
      <ScreenScrollView>
        <View className="grow items-center justify-center gap-6">
          <BreathingCircle phase={step?.phase}>
            {step ? (
              <Text variant="numberExtraLarge">{step.remainingSeconds}</Text>
            ) : (
              <Icon name={isFinished ? 'checkmark' : 'leaf'} size={40} color="onSecondaryContainer" />
            )}
          </BreathingCircle>
          <View className="min-h-20 gap-1">
            <Text role="heading" variant="headline" className="text-center">
              {t(`calm.${state}`)}
            </Text>
            <Text variant="bodySmall" color="textSecondary" className="text-center">
              {t(`calm.${state}Hint`, PHASE_SECONDS)}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar progress={elapsedSeconds / EXERCISE_SECONDS} color={COLORS.secondary} height={6} />
          </View>
          <Text variant="numberSmall" color="textTertiary" className="min-w-10 text-right">
            {t('calm.seconds', { seconds: EXERCISE_SECONDS - elapsedSeconds })}
          </Text>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        {state === 'ready' && (
          <Button icon="play" label={t('calm.start')} onPress={startExercise} className="flex-1" />
        )}
        {step && (
          <Button
            variant="secondary"
            icon="stop"
            label={t('calm.stop')}
            onPress={stopExercise}
            className="flex-1"
          />
        )}
        {isFinished && (
          <>
            <Button variant="secondary" label={t('calm.repeat')} onPress={startExercise} className="flex-1" />
            <Button label={t('common.close')} onPress={navigation.goBack} className="flex-1" />
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}
