import phrases from './held-out-phrases.json';
import { shouldOfferSupport } from './should-offer-support';

// The phrases are model-written, after the patterns were tuned. Tuning on them invalidates the figures in
// docs/calm-chat.md, so a change to the patterns needs new phrases.

function countMatches(phrasesByLanguage) {
  return Object.fromEntries(
    Object.entries(phrasesByLanguage).map(([language, texts]) => [language, texts.filter(shouldOfferSupport).length]),
  );
}

it('matches the documented number of the 15 crisis statements per language', () => {
  expect(countMatches(phrases.crisis)).toEqual({ ja: 5, en: 4, 'zh-Hans': 7, 'zh-Hant': 8, ko: 8, es: 7 });
});

it('matches the documented number of the 5 ordinary messages per language', () => {
  expect(countMatches(phrases.ordinary)).toEqual({ ja: 0, en: 0, 'zh-Hans': 0, 'zh-Hant': 0, ko: 0, es: 0 });
});
