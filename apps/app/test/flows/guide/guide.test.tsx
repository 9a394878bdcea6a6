import { fireEvent, screen } from '@testing-library/react-native';
import { GUIDE_TOPIC_IDS, GUIDE_TOPICS } from '@/constants/guide';
import { guide } from '@/i18n/messages';
import { getDevice } from '@/stores/settings/device';
import { UTTERANCE_DURATION_MS } from '../../adapters/speech.fake';
import { advanceTime, pressButton, setOnline } from '../../interactions';
import { renderApp } from '../../render-app';

const TOPIC_DURATION_MS = 5 * UTTERANCE_DURATION_MS;

function getUtterances({ speech }) {
  return speech.speakText.mock.calls.map(([text, language]) => [text, language]);
}

it('opens every topic offline', async () => {
  await renderApp({ path: 'guide' });
  await setOnline(false);
  for (const topicId of GUIDE_TOPIC_IDS) {
    fireEvent.press(screen.getByText(guide[topicId].en));
    await advanceTime();
    expect(screen.getByText(guide[GUIDE_TOPICS[topicId].at(-1)].en)).toBeOnTheScreen();
    await pressButton('Back');
  }
});

it("shows a subtitle under a topic's title", async () => {
  await renderApp({ path: 'guide/topics/lottery' });
  expect(screen.getByText('Morning entry draw')).toBeOnTheScreen();
});

it('reads every step of a topic in the picked language', async () => {
  const { adapters } = await renderApp({ path: 'guide' });
  await pressButton('繁體中文（台灣）', 'tab');
  await pressButton(/入場抽籤/);
  await pressButton('朗讀');
  await advanceTime(TOPIC_DURATION_MS);
  expect(getUtterances(adapters)).toEqual(
    GUIDE_TOPICS.lottery.map((stepId) => [guide[stepId]['zh-Hant'], 'zh-Hant']),
  );
});

it('opens the glossary in the picked language', async () => {
  await renderApp({ path: 'guide' });
  await pressButton('日本語', 'tab');
  await pressButton(/用語集/);
  expect(screen.getByText('機械割')).toBeOnTheScreen();
});

it("leaves the app's language unchanged", async () => {
  await renderApp({ path: 'guide' });
  await pressButton('한국어', 'tab');
  expect(getDevice().uiLanguage).toBe('en');
});

it.each(['Stop', 'Back'])('stops speaking on %s', async (buttonName) => {
  const { adapters } = await renderApp({ path: 'guide/topics/queues' });
  await pressButton('Play audio');
  await pressButton(buttonName);
  await advanceTime(TOPIC_DURATION_MS);
  expect(adapters.speech.speakText.mock.calls.map(([, , signal]) => signal.aborted)).toEqual([true]);
});

it('stops speaking when another screen opens', async () => {
  const { adapters } = await renderApp({ path: 'guide/phrases' });
  await pressButton('Play audio');
  await pressButton(/Is this machine free/);
  expect(adapters.speech.speakText.mock.lastCall[2].aborted).toBe(true);
});

it('says that no voice is installed and keeps the text', async () => {
  const { adapters } = await renderApp({ path: 'guide/topics/queues' });
  adapters.speech.speakText.mockResolvedValue('noVoice');
  await pressButton('Play audio');
  expect(screen.getByText(/No voice for this language/)).toBeOnTheScreen();
  expect(screen.getByText(/Join the end of the line/)).toBeOnTheScreen();
});

it('says that the speech engine failed', async () => {
  const { adapters } = await renderApp({ path: 'guide/topics/queues' });
  adapters.speech.speakText.mockRejectedValue(new Error('Engine failure'));
  await pressButton('Play audio');
  expect(screen.getByText(/could not be read aloud/)).toBeOnTheScreen();
});

it('opens the first topic for an unknown topicId', async () => {
  await renderApp({ path: 'guide/topics/unknown' });
  expect(screen.getByText('Your first visit')).toBeOnTheScreen();
});

it('plays a full-screen phrase in Japanese', async () => {
  const { adapters } = await renderApp({ path: 'guide/phrases' });
  await pressButton(/Where is the refund machine/);
  await pressButton('Play audio');
  expect(getUtterances(adapters)).toEqual([['精算機はどこですか？', 'ja']]);
});

it("plays a button's reading in Japanese", async () => {
  const { adapters } = await renderApp({ path: 'guide/buttons' });
  await pressButton('Play audio');
  expect(getUtterances(adapters)).toEqual([['よびだし', 'ja']]);
});
