import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { deviceSpeech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  maxSpeechInputLength: 4000,
  speak: jest.fn((_text, options) => options.onDone()),
  stop: jest.fn(),
}));

/** A voice's locale is the part of its identifier before "-x-". */
function speakWithVoices(language, identifiers, controller = new AbortController()) {
  getAvailableVoicesAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier, language: identifier.split('-x-')[0] })),
  );
  return deviceSpeech.speakText('Text', language, controller.signal);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ja', 'ja-JP'],
  ['en', 'en-US'],
  ['zh-Hans', 'zh-CN'],
  ['zh-Hant', 'zh-TW'],
  ['ko', 'ko-KR'],
  ['es', 'es-ES'],
])('speaks %s with locale %s', async (language, expected) => {
  await speakWithVoices(language, 'en-AU en-US es-MX es-ES ja-JP ko-KR zh-CN zh-HK zh-TW'.split(' '));
  expect(speak).toHaveBeenCalledWith('Text', expect.objectContaining({ language: expected }));
});

it('falls back to another region of the language', async () => {
  await speakWithVoices('es', ['es-MX']);
  expect(speak.mock.lastCall[1].language).toBe('es-MX');
});

it.each([
  ['ko', ['en-US', 'kok-IN']],
  ['zh-Hant', ['zh-HK']],
])('returns noVoice for %s among %j', async (language, identifiers) => {
  expect(await speakWithVoices(language, identifiers)).toBe('noVoice');
});

it('names an offline voice on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await speakWithVoices('ko', ['ko-KR-x-a-network', 'ko-KR-x-a-local']);
  platform.restore();
  expect(speak.mock.lastCall[1].voice).toBe('ko-KR-x-a-local');
});

it('does not start when it is aborted while the voices load', async () => {
  const controller = new AbortController();
  const outcome = speakWithVoices('ja', ['ja-JP'], controller);
  controller.abort();
  await outcome;
  expect(speak).not.toHaveBeenCalled();
});

it('stops the engine when it is aborted while speaking', async () => {
  const controller = new AbortController();
  speak.mockImplementationOnce((_text, options) => {
    stop.mockImplementationOnce(options.onStopped);
    controller.abort();
  });
  expect(await speakWithVoices('ja', ['ja-JP'], controller)).toBe('stopped');
});
