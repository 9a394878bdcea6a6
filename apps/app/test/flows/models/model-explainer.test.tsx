import { screen } from '@testing-library/react-native';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton, setOnline } from '../../interactions';
import { renderApp } from '../../render-app';

const EXPLANATION = { summary: 'A simple A-type machine.', keyPoints: ['Watch REG.'] };

function renderModel(handleRequest = () => EXPLANATION) {
  return renderApp({ path: 'models/my-juggler-v', api: { 'POST /ai/explain': handleRequest } });
}

it('sends the model and the language only after Explain is pressed', async () => {
  const handleRequest = jest.fn(() => EXPLANATION);
  await renderModel(handleRequest);
  expect(handleRequest).not.toHaveBeenCalled();
  await pressButton(/^Explain/);
  expect(handleRequest.mock.calls.map(([{ body }]) => body)).toEqual([
    { modelId: 'my-juggler-v', lang: 'en' },
  ]);
});

it('shows the summary and the key points with a report button', async () => {
  await renderModel();
  await pressButton(/^Explain/);
  expect(await screen.findByText(EXPLANATION.summary)).toBeOnTheScreen();
  expect(screen.getByText('Watch REG.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Report/ })).toBeOnTheScreen();
});

it('shows the basics while the request is pending', async () => {
  await renderModel(() => new Promise(() => {}));
  await pressButton(/^Explain/);
  expect(screen.getByText('The AI is writing a summary')).toBeOnTheScreen();
  expect(screen.getByText('Bonuses pay the medals')).toBeOnTheScreen();
});

it('retries a failed request on demand', async () => {
  await renderModel(jest.fn(() => EXPLANATION).mockRejectedValueOnce(createApiError(504, 'ai_timeout')));
  await pressButton(/^Explain/);
  await pressButton('Try again');
  expect(await screen.findByText(EXPLANATION.summary)).toBeOnTheScreen();
});

describe('offline', () => {
  it('shows the bundled basics', async () => {
    await renderModel();
    await setOnline(false);
    await pressButton(/^Explain/);
    expect(screen.getByText(/will load when you reconnect/)).toBeOnTheScreen();
    expect(screen.getByText('Bonuses pay the medals')).toBeOnTheScreen();
  });

  it('loads the summary after reconnection', async () => {
    await renderModel();
    await setOnline(false);
    await pressButton(/^Explain/);
    await setOnline(true);
    expect(await screen.findByText(EXPLANATION.summary)).toBeOnTheScreen();
  });

  it('shows a stale cached summary', async () => {
    await renderModel();
    await pressButton(/^Explain/);
    await pressButton('Back');
    await advanceTime(61_000);
    await setOnline(false);
    await pressButton(/^Explain/);
    expect(screen.getByText(EXPLANATION.summary)).toBeOnTheScreen();
  });
});
