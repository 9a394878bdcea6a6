import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeText } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';

const QUESTION = /is sent to Example AI, without/;
const ESTIMATE = {
  probs: [0.1, 0.1, 0.1, 0.2, 0.2, 0.3],
  verdict: 'keep',
  reasons: ['A reason.'],
  isAdjusted: false,
};

let handleEstimate;
let handleTranslation;

function createOptions(consent) {
  handleEstimate = jest.fn(() => ESTIMATE);
  handleTranslation = jest.fn(() => ({ text: '出口' }));
  return {
    records: { 'device/ai-consent': consent },
    api: {
      'GET /ai-provider': () => ({ name: 'Example AI' }),
      'POST /ai/estimate': handleEstimate,
      'POST /ai/translate': handleTranslation,
    },
  };
}

async function askAi({ records, api } = createOptions()) {
  const session = buildPlaySession({ games: 3000, big: 12, reg: 10 });
  await renderApp({
    path: `sessions/${session.id}`,
    records: { ...records, 'guest/play-sessions': [session] },
    api,
  });
  await pressButton('Ask AI');
  await advanceTime();
}

async function translateText(options = createOptions()) {
  await renderApp({ path: 'guide/translate', ...options });
  await typeText('Text to translate', 'Exit');
  await pressButton('Translate');
  await advanceTime();
}

async function setConsentSwitch(isOn) {
  fireEvent(screen.getByLabelText('Send data to the AI'), 'valueChange', isOn);
  await advanceTime();
}

describe('Ask AI', () => {
  it('opens the estimate with the question, and sends nothing', async () => {
    await askAi();
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getAllByText(/results are not guaranteed/)).not.toEqual([]);
    expect(handleEstimate).not.toHaveBeenCalled();
  });

  it('shows the answer after the user agrees', async () => {
    await askAi();
    await pressButton('Agree');
    expect(await screen.findByText('A reason.')).toBeOnTheScreen();
  });

  it('does not repeat the question after the user declines', async () => {
    await askAi(createOptions({ providerName: null }));
    expect(screen.getByText('The AI is off, so nothing was sent.')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('can turn the AI on after the user declines', async () => {
    await askAi();
    await pressButton('Not now');
    await pressButton('Turn on the AI');
    await pressButton('Agree');
    expect(await screen.findByText('A reason.')).toBeOnTheScreen();
  });

  it("offers no agreement while the provider's name is unknown", async () => {
    await askAi({ ...createOptions(), api: {} });
    expect(await screen.findByText(/name could not be loaded/)).toBeOnTheScreen();
    expect(screen.queryByText('Agree')).toBeNull();
  });
});

describe('a translation', () => {
  it('continues after the user agrees in the sheet', async () => {
    await translateText();
    await pressButton('Agree');
    expect(await screen.findByText('出口')).toBeOnTheScreen();
  });

  it('keeps the typed text when the user declines', async () => {
    await translateText();
    await pressButton('Not now');
    expect(screen.getByDisplayValue('Exit')).toBeOnTheScreen();
    expect(handleTranslation).not.toHaveBeenCalled();
  });

  it('asks again when the server names another provider', async () => {
    await translateText(createOptions({ providerName: 'Former AI' }));
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});

describe('Privacy', () => {
  it('withdraws consent', async () => {
    await renderApp({ path: 'more', ...createOptions({ providerName: 'Example AI' }) });
    await pressButton('Privacy');
    await setConsentSwitch(false);
    expect(screen.getByText(/also work while this is off/)).toBeOnTheScreen();
  });

  it('grants consent through the question', async () => {
    await renderApp({ path: 'more', ...createOptions() });
    await pressButton('Privacy');
    await setConsentSwitch(true);
    await pressButton('Agree');
    expect(screen.getByText('What you ask the AI about is sent to Example AI.')).toBeOnTheScreen();
  });
});
