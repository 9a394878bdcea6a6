import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import type { SpeechFailure } from '@/hooks/guide/use-speech';

type SpeechFailureNoticeProps = { failure: SpeechFailure | undefined };

export function SpeechFailureNotice({ failure }: SpeechFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <View role="alert" aria-live="polite" className="px-4 py-2">
      <Notice tone="warning" icon="volume-mute" message={t(`guide.${failure}`)} />
    </View>
  );
}
