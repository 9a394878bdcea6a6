import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Card, IconButton, Text } from '@/components/ui';
import type { Speech } from '@/hooks/guide/use-speech';
import type { Translation } from '@/stores/guide/translations';
import { SpeechButton } from './SpeechButton';

type TranslationCardProps = { translation: Translation; speech: Speech };

export function TranslationCard({ translation, speech }: TranslationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sourceText, text, lang } = translation;
  return (
    <Card tone={lang === 'ja' ? 'secondary' : undefined} className="mx-4 mb-3 gap-1 px-4 pb-1 pt-4">
      <Text selectable variant="bodySmall" color="textSecondary">
        {sourceText}
      </Text>
      <Text selectable variant="heading" accessibilityLanguage={lang}>
        {text}
      </Text>
      <View className="-ml-2.5 flex-row items-center">
        <SpeechButton speech={speech} utterances={[translation]} language={lang} />
        <IconButton
          icon="expand-outline"
          label={t('guide.showFullScreen')}
          onPress={() => navigation.navigate('LargePhrase', { sourceText, text, lang })}
          className="mr-auto"
        />
        <ReportAiAnswerButton task="translate" text={text} />
      </View>
    </Card>
  );
}
