import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { createApiError } from '../../fake-api';
import { pressButton, typeNumber } from '../../interactions';
import { renderSession } from '../../render-session';

const COUNTS = { games: 3000, big: 12, reg: 10 };
const ANSWER = {
  probs: [0.1, 0.1, 0.1, 0.2, 0.2, 0.3],
  verdict: 'keep',
  expectedPayoutRate: 104,
  reasons: ['An event day.'],
  isAdjusted: true,
};

async function askAi(handleRequest, overrides) {
  const result = await renderSession(
    { ...COUNTS, ...overrides },
    { api: { 'POST /ai/estimate': handleRequest } },
  );
  await pressButton('Ask AI');
  return result;
}

it('sends the snapshot, the local prior and both notes', async () => {
  const handleRequest = jest.fn(() => ANSWER);
  await askAi(handleRequest, { machineNotes: 'REG ahead', hallNotes: 'Event day' });
  expect(handleRequest.mock.calls.map(([{ body }]) => body)).toMatchObject([
    {
      modelId: 'my-juggler-v',
      snapshot: COUNTS,
      localPrior: expect.arrayContaining([expect.closeTo(0.127874, 5)]),
      notes: 'Machine: REG ahead\nHall: Event day',
      lang: 'en',
    },
  ]);
});

it('labels an answer that the AI adjusted', async () => {
  await askAi(() => ANSWER);
  expect(await screen.findByText('Adjusted by the AI from your notes')).toBeOnTheScreen();
});

it('confirms the game count before sending pending taps', async () => {
  const handleRequest = jest.fn(() => ANSWER);
  await askAi(handleRequest, { koyaku: { grape: 530 }, pendingKoyaku: { grape: 17 } });
  await typeNumber('Total games', '3100');
  await pressButton('Ask AI');
  expect(handleRequest.mock.calls.map(([{ body }]) => body.snapshot)).toMatchObject([
    { games: 3100, koyaku: { grape: 530 } },
  ]);
});

it('asks for the game count first when bonuses were tapped since its last entry', async () => {
  await askAi(() => ANSWER, { startCounts: { games: 3000, big: 8, reg: 7 } });
  expect(screen.getByLabelText('Total games')).toHaveAccessibilityValue({ text: '3000' });
});

it('shows the on-device estimate with a retry after a timeout', async () => {
  await askAi(() => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)));
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.getByText('20.6%')).toBeOnTheScreen();
});

it('shows a refusal and leaves the counters unchanged', async () => {
  const { session } = await askAi(() => Promise.reject(createApiError(422, 'ai_refused')));
  expect(await screen.findByText('The AI declined to answer this.')).toBeOnTheScreen();
  expect(playSessionCollection.get(session.id)).toMatchObject(session);
});

it('gives a frequent koyaku two decimals in the reasons', async () => {
  await askAi(() => ANSWER, { koyaku: { grape: 525 } });
  expect(screen.getByText('Grape 1/5.71')).toBeOnTheScreen();
});

it('says how far the counts moved P(≥4)', async () => {
  await askAi(() => ANSWER);
  expect(screen.getByText('Setting 4+ 50% → 53%')).toBeOnTheScreen();
});

it('lists the previous estimate after the hall tendency changes', async () => {
  await askAi(() => ANSWER);
  await pressButton(/Setting mix/);
  await pressButton(/Event day/, 'radio');
  expect(screen.getByText('3,000G · Setting 4+ 70%')).toBeOnTheScreen();
});

it('saves the captured card to the photo library', async () => {
  const { adapters } = await askAi(() => ANSWER);
  await pressButton('Save image');
  expect(adapters.photoLibrary.saveImage).toHaveBeenCalledWith('file:///cache/capture.png');
});

it('links to the settings when the photo permission is denied', async () => {
  const { adapters } = await askAi(() => ANSWER);
  adapters.photoLibrary.saveImage.mockResolvedValue('denied');
  await pressButton('Save image');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
