import { deviceSpeech, type SpeechAdapter } from '@/adapters/speech';

// The first call makes the browser load its voices.
speechSynthesis.getVoices();

/** expo-speech runs in a browser too, but waits forever when the browser has no voice at all. */
export const browserSpeech: SpeechAdapter = {
  speakText: async (text, language, signal) =>
    speechSynthesis.getVoices().length === 0 ? 'noVoice' : deviceSpeech.speakText(text, language, signal),
};
