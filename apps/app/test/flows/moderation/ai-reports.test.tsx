import { screen } from '@testing-library/react-native';
import { pressButton } from '../../interactions';
import { renderSession } from '../../render-session';

const COUNTS = { games: 3000, big: 12, reg: 10 };
const ANSWER = {
  probs: [0.1, 0.1, 0.1, 0.2, 0.2, 0.3],
  verdict: 'keep',
  reasons: ['A win is due.', 'Bet more.'],
  isAdjusted: false,
};

async function askAi(api) {
  await renderSession(COUNTS, { api: { 'POST /ai/estimate': () => ANSWER, ...api } });
  await pressButton('Ask AI');
}

it("lets a guest report an estimate's AI answer", async () => {
  const handleReport = jest.fn();
  await askAi({ 'POST /ai/reports': handleReport });
  await pressButton('Report this AI answer');
  await pressButton('It encourages spending', 'radio');
  await pressButton('Send report');
  expect(handleReport.mock.lastCall[0].body).toEqual({
    task: 'estimate',
    reason: 'encouragesSpending',
    text: 'A win is due.\nBet more.',
  });
});

it('keeps the report open after a failed request', async () => {
  await askAi();
  await pressButton('Report this AI answer');
  await pressButton('Send report');
  expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
});
