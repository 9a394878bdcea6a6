import type { Language } from '@rokuscope/shared';
import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

export type SpeechOutcome = 'done' | 'stopped' | 'noVoice';

export type SpeechAdapter = {
  /** Settles when the utterance ends; `signal` stops it. Rejects when the speech engine fails. */
  speakText(text: string, language: Language, signal: AbortSignal): Promise<SpeechOutcome>;
};

/** Locale prefixes in order of preference. zh-HK is absent because its voices speak Cantonese. */
const VOICE_LOCALES: Record<Language, string[]> = {
  ja: ['ja'],
  en: ['en-US', 'en'],
  'zh-Hans': ['zh-CN', 'zh-TW'],
  'zh-Hant': ['zh-TW', 'zh-CN'],
  ko: ['ko'],
  es: ['es-ES', 'es'],
};

function selectVoice(voices: Voice[], language: Language): Voice | undefined {
  const candidates = VOICE_LOCALES[language].flatMap((prefix) =>
    voices.filter((voice) => `${voice.language}-`.startsWith(`${prefix}-`)),
  );
  // Android's "-network" voices need a connection.
  return candidates.find((voice) => !voice.identifier.endsWith('-network')) ?? candidates[0];
}

export const deviceSpeech: SpeechAdapter = {
  async speakText(text, language, signal) {
    const voice = selectVoice(await getAvailableVoicesAsync(), language);
    if (signal.aborted) return 'stopped';
    if (!voice) return 'noVoice';

    const stopSpeaking = (): void => void stop();
    signal.addEventListener('abort', stopSpeaking);
    return new Promise<SpeechOutcome>((resolve, reject) =>
      speak(text.slice(0, maxSpeechInputLength), {
        language: voice.language,
        // Android ignores the region in `language`, so it needs the voice's identifier. Without `voice`, iOS uses the
        // user's preferred voice for `language`.
        voice: Platform.OS === 'android' ? voice.identifier : undefined,
        useApplicationAudioSession: false,
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      }),
    ).finally(() => signal.removeEventListener('abort', stopSpeaking));
  },
};
