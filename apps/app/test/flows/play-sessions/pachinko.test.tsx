import models from '@rokuscope/shared/data/models.json';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressKeys, typeNumber } from '../../interactions';
import { renderCounter } from '../../render-counter';

const MODEL = models.find(({ pachinko }) => pachinko?.borderSpinsPer1000Yen);

const getRateCard = () => screen.getByTestId('spin-rate-card');

function renderPachinko(overrides) {
  const machine = { modelId: MODEL.id, modelName: MODEL.name, machineKind: 'pachinko' };
  return renderCounter({ ...machine, lendingRate: 250, exchangeRate: 25, investment: 10_000, ...overrides });
}

async function enterReading(buttonName, spins, heldBalls) {
  await pressButton(buttonName);
  await pressKeys(spins);
  if (heldBalls) await typeNumber('Balls in hand', heldBalls);
  await pressButton('Save');
}

it('counts held balls in the spin rate', async () => {
  await renderPachinko();
  await enterReading('Jackpot 0', '170');
  await enterReading('Back to normal play', '0', '1500');
  await enterReading('Enter spins', '100', '250');
  expect(screen.getByLabelText('Spins 270')).toBeOnTheScreen();
  expect(getRateCard()).toHaveTextContent(/18\.0per ¥1,000/);
});

it("labels the catalogue's border as the equal-exchange one", async () => {
  await renderPachinko();
  expect(
    screen.getByText(`Break-even ${MODEL.pachinko.borderSpinsPer1000Yen.toFixed(1)} at equal value`),
  ).toBeOnTheScreen();
});

it.each([
  ['17', 'Above break-even'],
  ['19', 'Too close to tell'],
  ['24', 'Below break-even'],
])('compares 20 spins per ¥1,000 with a typed border of %s', async (border, expected) => {
  await renderPachinko();
  await enterReading('Enter spins', '200');
  fireEvent.press(getRateCard());
  await pressKeys(border);
  await pressButton('Save');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [25, 'Above break-even'],
  [28, 'Too close to tell'],
])(
  'compares a rate 10%% over the equal-exchange border at an exchangeRate of %i',
  async (exchangeRate, expected) => {
    const games = Math.round(MODEL.pachinko.borderSpinsPer1000Yen * 1.1 * 100);
    await renderPachinko({ exchangeRate, games, investment: 100_000 });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('requires the current balls of a player who holds some', async () => {
  await renderPachinko({ investmentMedals: 1250, payout: 1250 });
  await enterReading('Enter spins', '100');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
});

describe('a mistyped reading', () => {
  beforeEach(async () => {
    await renderPachinko();
    await enterReading('Enter spins', '1800');
  });

  it('can be corrected', async () => {
    await enterReading(/^Spin 1,800/, '180');
    expect(screen.getByLabelText('Spins 180')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressButton(/^Spin 1,800/);
    await pressButton('Delete');
    expect(screen.getByLabelText('Spins 0')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton('Undo');
    expect(screen.getByLabelText('Spins 0')).toBeOnTheScreen();
  });

  it('is named when the next reading is lower', async () => {
    await enterReading('Enter spins', '200');
    expect(screen.getByRole('alert')).toHaveTextContent(/below the previous 1,800/);
  });
});
