import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SpeechButton } from '@/components/guide/SpeechButton';
import { SpeechFailureNotice } from '@/components/guide/SpeechFailureNotice';
import { Screen, ScreenFooter, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { useSpeech } from '@/hooks/guide/use-speech';
import type { Translation } from '@/stores/guide/translations';

const MAX_SHORT_TEXT_LENGTH = 40;

/** Font size as a fraction of the window's width. */
const FONT_SIZE_RATIOS = { short: 0.115, long: 0.07 };

type LargePhraseScreenProps = StaticScreenProps<Pick<Translation, 'sourceText' | 'text' | 'lang'>>;

export function LargePhraseScreen({ route }: LargePhraseScreenProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const speech = useSpeech();
  const { sourceText, text, lang } = route.params;
  const fontSize = width * FONT_SIZE_RATIOS[text.length > MAX_SHORT_TEXT_LENGTH ? 'long' : 'short'];

  return (
    <Screen>
      <ScreenHeader title={t(lang === 'ja' ? 'guide.showToStaff' : 'guide.translate')} />
      <ScreenScrollView>
        <View className="grow justify-center rounded-3xl bg-textPrimary p-5">
          <Text
            variant="title"
            color="background"
            accessibilityLanguage={lang}
            style={{ fontSize, lineHeight: fontSize * 1.4 }}
          >
            {text.replace(/。(?=.)/g, '。\n')}
          </Text>
        </View>
        <Text color="textSecondary" className="text-center">
          {sourceText}
        </Text>
      </ScreenScrollView>
      <SpeechFailureNotice failure={speech.failure} />
      <ScreenFooter>
        <SpeechButton isPrimary speech={speech} utterances={[{ id: 'phrase', text }]} language={lang} />
      </ScreenFooter>
    </Screen>
  );
}
