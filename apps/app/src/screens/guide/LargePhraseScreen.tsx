import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargePhrase } from '@/components/guide/LargePhrase';
import { SpeechButton } from '@/components/guide/SpeechButton';
import { SpeechFailureNotice } from '@/components/guide/SpeechFailureNotice';
import { Screen, ScreenFooter, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { useSpeech } from '@/hooks/guide/use-speech';
import type { Translation } from '@/stores/guide/translations';

type LargePhraseScreenProps = StaticScreenProps<Pick<Translation, 'sourceText' | 'text' | 'lang'>>;

export function LargePhraseScreen({ route }: LargePhraseScreenProps): ReactElement {
  const { t } = useTranslation();
  const speech = useSpeech();
  const { sourceText, text, lang } = route.params;

  return (
    <Screen>
      <ScreenHeader title={t(lang === 'ja' ? 'guide.showToStaff' : 'guide.translate')} />
      <ScreenScrollView>
        <LargePhrase text={text} language={lang} />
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
