import { screen, within } from '@testing-library/react-native';
import { BalanceScreen } from '@/screens/balance/BalanceScreen';
import { pressButton } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

const records = {
  'guest/play-sessions': [
    { startedAt: '2027-01-31T14:00:00.000Z', investment: 5000 },
    {
      startedAt: '2027-01-31T15:30:00.000Z',
      investment: 10_000,
      payout: 460,
      lendingRate: 46,
      exchangeRate: 5.6,
    },
    {
      startedAt: '2027-02-03T03:00:00.000Z',
      modelId: 'lycoris-recoil',
      hallId: 'a',
      hallName: 'Hall A',
      investment: 9000,
      payout: 1190,
      tags: ['morning'],
    },
  ].map((overrides) => buildPlaySession({ status: 'ended', ...overrides })),
};

function getTotal(text) {
  return within(screen.getByTestId('balance-totals')).getAllByText(text)[0];
}

beforeEach(() => jest.setSystemTime(new Date('2027-02-10T12:00:00+09:00')));

it('opens the monthly total from the summary card', async () => {
  await renderApp({ records });
  await pressButton(/February balance/);
  expect(getTotal('+¥13,014')).toBeOnTheScreen();
});

it('shows the previous month', async () => {
  await renderScreen(BalanceScreen, { records });
  await pressButton('Previous period');
  expect(getTotal('-¥5,000')).toBeOnTheScreen();
});

it('does not advance to a future month', async () => {
  await renderScreen(BalanceScreen, { records });
  expect(screen.getByLabelText('Next period')).toBeDisabled();
});

it('shows the empty state for a period without sessions', async () => {
  await renderScreen(BalanceScreen);
  expect(screen.getByText('No sessions in this period')).toBeOnTheScreen();
});

it('refers to the Month tab in an empty year, which has no calendar', async () => {
  await renderScreen(BalanceScreen);
  await pressButton('Year', 'tab');
  expect(screen.getByText(/^Choose Month/)).toBeOnTheScreen();
});

it('opens a session from its calendar day', async () => {
  await renderApp({ path: 'balance', records });
  await pressButton('February 1st, 2027 · -¥1,786');
  await pressButton(/My Juggler V/);
  expect(screen.getByHintText('Money in and out')).toHaveTextContent(/460 medals/);
});

it.each([
  ['By machine', /Lycoris Recoil.*\+¥14,800/, /My Juggler V.*-¥1,786/],
  ['By weekday', /Monday.*-¥1,786/, /Wednesday.*\+¥14,800/],
  ['By date digit', /ending in 1.*-¥1,786/, /ending in 3.*\+¥14,800/],
  ['By tag', /morning.*\+¥14,800/, /No tag.*-¥1,786/],
  ['By hall', /Hall A.*\+¥14,800/, /No hall set.*-¥1,786/],
])('lists the results "%s"', async (tabName, firstText, secondText) => {
  await renderScreen(BalanceScreen, { records });
  await pressButton(tabName, 'tab');
  const [firstRow, secondRow] = screen.getAllByTestId('balance-group');
  expect(firstRow).toHaveTextContent(firstText);
  expect(secondRow).toHaveTextContent(secondText);
});

it('opens the sessions of a row', async () => {
  await renderApp({ path: 'balance', records });
  await pressButton('By weekday', 'tab');
  await pressButton(/Wednesday/);
  expect(screen.getByText('Lycoris Recoil')).toBeOnTheScreen();
  expect(screen.queryByText('My Juggler V')).toBeNull();
});

it('totals the year', async () => {
  await renderScreen(BalanceScreen, { records });
  await pressButton('Year', 'tab');
  expect(getTotal('+¥8,014')).toBeOnTheScreen();
});

it('opens a month from the year', async () => {
  await renderScreen(BalanceScreen, { records });
  await pressButton('Year', 'tab');
  await pressButton(/January 2027/);
  expect(screen.getByLabelText('January 31st, 2027 · -¥5,000')).toBeOnTheScreen();
});
