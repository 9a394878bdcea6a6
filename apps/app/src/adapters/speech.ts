export type SpeechAdapter = object;

export const deviceSpeech: SpeechAdapter = {};
