import { act, screen } from '@testing-library/react-native';
import { aiReports } from '@/i18n/messages';
import { setGuideLanguage } from '@/stores/guide/guide-language';
import { translationCollection } from '@/stores/guide/translations';
import { createApiError } from '../../fake-api';
import { pressButton, setOnline, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

let handleRequest;

beforeEach(() => {
  handleRequest = jest.fn(() => ({ text: '出口はどこですか？' }));
});

function renderTranslation(historyLength = 0) {
  const history = Array.from({ length: historyLength }, (_, index) => ({
    id: `translation-${index}`,
    sourceText: '出口はあちらです。',
    text: '출구는 저쪽입니다.',
    lang: 'ko',
    createdAt: new Date(index).toISOString(),
  }));
  return renderApp({
    path: 'guide/translate',
    records: { 'guest/translations': history },
    api: { 'POST /ai/translate': handleRequest },
  });
}

async function submitText(text) {
  await typeText('Text to translate', text);
  await pressButton('Translate');
}

it('translates into Japanese', async () => {
  await renderTranslation();
  await submitText(' Where is the exit?\n');
  expect(handleRequest.mock.lastCall[0].body).toEqual({ text: 'Where is the exit?', lang: 'ja' });
  expect(await screen.findByText('出口はどこですか？')).toBeOnTheScreen();
});

it("translates into the guide's language after a swap", async () => {
  await renderTranslation();
  await pressButton('Swap languages');
  await submitText('あちらです');
  expect(handleRequest.mock.lastCall[0].body.lang).toBe('en');
});

it('keeps the text after a failure', async () => {
  handleRequest.mockRejectedValue(createApiError(502, 'ai_unavailable'));
  await renderTranslation();
  await submitText('Hello');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
});

it('names the limit instead of sending oversized text', async () => {
  await renderTranslation();
  await submitText('a'.repeat(1001));
  expect(screen.getByRole('alert')).toHaveTextContent('The limit is 1000 characters (now 1001)');
  expect(handleRequest).not.toHaveBeenCalled();
});

it('sends nothing offline', async () => {
  await renderTranslation();
  await setOnline(false);
  await submitText('Hello');
  expect(handleRequest).not.toHaveBeenCalled();
});

it("shows the report sheet in the guide's language", async () => {
  await renderTranslation(1);
  act(() => setGuideLanguage('ko'));
  await pressButton(aiReports.title.ko);
  expect(screen.getByText(aiReports.disclosure.ko)).toBeOnTheScreen();
});

it('plays a stored translation in its own language', async () => {
  const { adapters } = await renderTranslation(1);
  await pressButton('Play audio');
  expect(adapters.speech.speakText).toHaveBeenCalledWith('출구는 저쪽입니다.', 'ko', expect.anything());
});

it('removes the oldest translation beyond 100', async () => {
  await renderTranslation(100);
  await submitText('Hello');
  expect(translationCollection.listLoaded()).toHaveLength(100);
  expect(translationCollection.get('translation-0')).toBeUndefined();
});

it('clears the history after confirmation', async () => {
  await renderTranslation(2);
  await pressButton('Clear history');
  await pressButton('Delete');
  expect(translationCollection.listLoaded()).toEqual([]);
});
