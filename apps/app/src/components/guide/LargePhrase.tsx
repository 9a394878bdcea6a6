import type { Language } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui';
import { getPhraseFontSize, splitPhrase } from '@/utils/guide/phrase-layout';

/** The width in points that the screen's gutters and the card's padding take from a line. */
const RESERVED_WIDTH = 2 * (16 + 20);
const SPACE_WIDTH_EM = 0.28;

type LargePhraseProps = { text: string; language: Language };

/** Each word is its own Text, because both platforms break a Japanese line between any two characters. */
export function LargePhrase({ text, language }: LargePhraseProps): ReactElement {
  const { width } = useWindowDimensions();
  const fontSize = getPhraseFontSize(text, width - RESERVED_WIDTH);

  function renderWord(word: string, index: number): ReactElement {
    const marginRight = word.endsWith(' ') ? fontSize * SPACE_WIDTH_EM : 0;
    return (
      <Text
        key={index}
        variant="title"
        color="background"
        allowFontScaling={false}
        className="max-w-full"
        style={{ fontSize, lineHeight: fontSize * 1.4, marginRight }}
      >
        {word.trim()}
      </Text>
    );
  }

  return (
    <View
      accessible
      aria-label={text}
      accessibilityLanguage={language}
      className="grow justify-center gap-3 rounded-3xl bg-textPrimary p-5"
    >
      {splitPhrase(text).map((words, index) => (
        <View key={index} className="flex-row flex-wrap">
          {words.map(renderWord)}
        </View>
      ))}
    </View>
  );
}
