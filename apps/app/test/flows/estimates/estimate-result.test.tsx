import models from '@rokuscope/shared/data/models.json';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { estimateCollection } from '@/stores/estimates/estimates';
import { playSessionCollection, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { createSessionReport } from '@/utils/posts/session-report';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton, typeNumber } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { applyInputs, tapCounter } from '../../counting';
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

describe('an AI adjustment', () => {
  it('is explained with both values', async () => {
    await askAi(() => ANSWER);
    expect(screen.getByText(/the AI moved setting 4\+ from 16% to 70%/)).toBeOnTheScreen();
  });

  it('appears on the counter', async () => {
    await askAi(() => ANSWER);
    await pressButton('Back');
    expect(screen.getByTestId('estimate-card')).toHaveTextContent(
      /70%.?Keep this machine.*Adjusted by the AI/,
    );
  });

  it('appears in the play report', async () => {
    const { session } = await askAi(() => ANSWER);
    expect(createSessionReport(session, models, estimateCollection.listLoaded()).playReport).toMatchObject({
      probs: ANSWER.probs,
      verdict: 'keep',
    });
  });

  it('ends when a count changes', async () => {
    await askAi(() => ANSWER);
    await pressButton('Back');
    await pressButton(/^BIG/);
    expect(screen.getByTestId('estimate-card')).toHaveTextContent(/Continue for now/);
  });
});

describe('after a change of machine', () => {
  beforeEach(async () => {
    const { session } = await askAi(() => ANSWER);
    await pressButton('Back');
    act(() => updatePlaySession(session.id, { modelId: 'im-juggler-ex' }));
    await pressButton(/Setting 4\+/);
  });

  it("does not show the old machine's AI answer", () => {
    expect(screen.getByText('This is the on-device estimate')).toBeOnTheScreen();
  });

  it("opens the old estimate under the old machine's name", async () => {
    await pressButton(/Setting 4\+ 70%/);
    expect(screen.getByText('My Juggler V · at 3,000 games')).toBeOnTheScreen();
  });
});

it('confirms the game count before sending pending taps', async () => {
  const handleRequest = jest.fn(() => ANSWER);
  await askAi(
    handleRequest,
    applyInputs(buildPlaySession({ ...COUNTS, koyaku: { grape: 513 } }), tapCounter('grape', 17)),
  );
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
  expect(screen.getByText('38.4%')).toBeOnTheScreen();
});

it('shows the local prior after a timeout', async () => {
  await askAi(() => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)));
  expect(screen.getByTestId('local-prior')).toHaveTextContent(
    /12\.8%.*15\.0%.*19\.1%.*20\.6%.*19\.3%.*13\.3%/,
  );
});

it('shows a ceiling beside a quit verdict', async () => {
  await renderSession({ modelId: 'monkey-turn-v', games: 900, big: 2 });
  await pressButton(/Setting 4\+/);
  expect(screen.getByTestId('exported-image', { includeHiddenElements: true })).toHaveTextContent(
    /Quit.*795/,
  );
});

it('shows a dash for a setting that the model lacks', async () => {
  await renderSession({ modelId: 'valvrave-2', games: 900, big: 2 });
  await pressButton(/Setting 4\+/);
  expect(screen.getAllByRole('listitem')[2]).toHaveTextContent('Setting 3—');
});

it('shows an ai_refused error and leaves the counters unchanged', async () => {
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
  expect(screen.getByText('Setting 4+ 13% → 16%')).toBeOnTheScreen();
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

it('saves one image for a double tap', async () => {
  const { adapters } = await askAi(() => ANSWER);
  const button = screen.getByRole('button', { name: 'Save image' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(adapters.photoLibrary.saveImage).toHaveBeenCalledTimes(1);
});

it('links to the settings when the photo permission is denied', async () => {
  const { adapters } = await askAi(() => ANSWER);
  adapters.photoLibrary.saveImage.mockResolvedValue('denied');
  await pressButton('Save image');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
