/**
 * Replaces the browser's speech engine with one that has voices for `locales`. It records each utterance in
 * globalThis.utterances and never finishes one.
 */
export function installSpeechEngine(page, locales) {
  return page.addInitScript((voiceLocales) => {
    globalThis.utterances = [];
    Object.assign(speechSynthesis, {
      getVoices: () => voiceLocales.map((lang) => ({ lang, name: lang, voiceURI: lang })),
      speak: ({ text, lang }) => globalThis.utterances.push({ text, lang }),
    });
  }, locales);
}
