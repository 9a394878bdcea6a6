import type { Language } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui';
import type { Speech, Utterance } from '@/hooks/guide/use-speech';

type SpeechButtonProps = { speech: Speech; utterances: Utterance[]; language: Language; isPrimary?: boolean };

/** Plays `utterances`, or stops them while one of them is being spoken. */
export function SpeechButton({
  speech,
  utterances,
  language,
  isPrimary = false,
}: SpeechButtonProps): ReactElement {
  const { t } = useTranslation();
  const props = utterances.some(({ id }) => id === speech.activeId)
    ? { icon: 'stop' as const, label: t('guide.stop'), onPress: speech.stopSpeaking }
    : {
        icon: 'volume-high' as const,
        label: t('guide.play'),
        onPress: () => speech.startSpeaking(utterances, language),
      };
  return isPrimary ? (
    <Button {...props} className="flex-1" />
  ) : (
    <IconButton {...props} color="onPrimaryContainer" />
  );
}
