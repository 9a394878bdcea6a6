import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { SpeechButton } from '@/components/guide/SpeechButton';
import { SpeechFailureNotice } from '@/components/guide/SpeechFailureNotice';
import { Card, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { STAFF_PHRASE_IDS } from '@/constants/guide';
import { useGuideLanguage } from '@/hooks/guide/use-guide';
import { useSpeech } from '@/hooks/guide/use-speech';

export function StaffPhrasesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useGuideLanguage();
  const navigation = useNavigation();
  const speech = useSpeech();
  const phrases = STAFF_PHRASE_IDS.map((id) => ({
    id,
    sourceText: t(`guide.phrase.${id}`, { lng: language === 'ja' ? 'en' : language }),
    text: t(`guide.phrase.${id}`, { lng: 'ja' }),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('guide.phrases')} />
      <ScreenScrollView>
        <Text variant="bodySmall" color="textTertiary">
          {t('guide.phrasesHint')}
        </Text>
        {phrases.map(({ id, sourceText, text }) => (
          <Card key={id} className="flex-row items-center pr-2">
            <Pressable
              role="button"
              onPress={() => navigation.navigate('LargePhrase', { sourceText, text, lang: 'ja' })}
              className="flex-1 gap-0.5 py-3 pl-4 active:opacity-60"
            >
              <Text variant="label">{sourceText}</Text>
              <Text variant="bodySmall" color="onSecondaryContainer">
                {text}
              </Text>
            </Pressable>
            <SpeechButton speech={speech} utterances={[{ id, text }]} language="ja" />
          </Card>
        ))}
      </ScreenScrollView>
      <SpeechFailureNotice failure={speech.failure} />
    </Screen>
  );
}
