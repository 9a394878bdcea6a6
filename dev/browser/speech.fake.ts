import { deviceSpeech, type SpeechAdapter } from '@/adapters/speech';

// The first call makes the browser load its voices.
speechSynthesis.getVoices();

/** expo-speech also runs in a browser, but getAvailableVoicesAsync never resolves when there is no voice. */
export const browserSpeech: SpeechAdapter = {
  speakText: async (text, language, signal) =>
    speechSynthesis.getVoices().length === 0 ? 'noVoice' : deviceSpeech.speakText(text, language, signal),
};
