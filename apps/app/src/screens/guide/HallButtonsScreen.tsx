import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeechButton } from '@/components/guide/SpeechButton';
import { SpeechFailureNotice } from '@/components/guide/SpeechFailureNotice';
import { Card, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { HALL_BUTTONS } from '@/constants/guide';
import { COLORS } from '@/constants/theme';
import { useSpeech } from '@/hooks/guide/use-speech';

export function HallButtonsScreen(): ReactElement {
  const { t } = useTranslation();
  const speech = useSpeech();
  return (
    <Screen>
      <ScreenHeader title={t('guide.buttons')} />
      <ScreenScrollView>
        <Text variant="bodySmall" color="textTertiary">
          {t('guide.buttonsHint')}
        </Text>
        {HALL_BUTTONS.map(({ id, label, kana, romaji, tone }) => (
          <Card key={id} className="gap-2.5 py-3.5 pl-4 pr-2">
            <View className="flex-row items-center gap-3">
              <View
                className="rounded-xl border-b-4 border-scrim/30 px-3.5 py-1.5"
                style={{ backgroundColor: COLORS[tone] }}
              >
                <Text variant="title" color="background" accessibilityLanguage="ja">
                  {label}
                </Text>
              </View>
              <View className="flex-1">
                <Text variant="label">{t(`guide.button.${id}`)}</Text>
                <Text variant="caption" color="textTertiary">
                  {romaji}
                </Text>
              </View>
              <SpeechButton speech={speech} utterances={[{ id, text: kana }]} language="ja" />
            </View>
            <Text variant="bodySmall" color="textSecondary">
              {t(`guide.button.${id}.body`)}
            </Text>
          </Card>
        ))}
      </ScreenScrollView>
      <SpeechFailureNotice failure={speech.failure} />
    </Screen>
  );
}
