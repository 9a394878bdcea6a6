export const browserSpeech = {};
