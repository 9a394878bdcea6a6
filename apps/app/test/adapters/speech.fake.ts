export const UTTERANCE_DURATION_MS = 1000;

export function createFakeSpeech() {
  return {
    speakText: jest.fn(
      (_text, _language, signal) =>
        new Promise((resolve) => {
          setTimeout(() => resolve('done'), UTTERANCE_DURATION_MS);
          signal.addEventListener('abort', () => resolve('stopped'));
        }),
    ),
  };
}
