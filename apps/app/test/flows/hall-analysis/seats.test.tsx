import { screen } from '@testing-library/react-native';
import { SeatComparisonScreen } from '@/screens/hall-analysis/SeatComparisonScreen';
import { seatListsValue } from '@/stores/hall-analysis/seat-lists';
import { buildHallAnalysis, buildSeatList } from '../../hall-analyses';
import { pickModel, pressButton, pressKeys } from '../../interactions';
import { renderScreen } from '../../render-screen';

async function typeSeat(...numbers) {
  for (const number of numbers) {
    await pressKeys(String(number));
    await pressKeys([/^(Next|OK)$/]);
  }
}

function getSeatRows() {
  return screen.getAllByTestId('seat-row');
}

describe('Jugglers', () => {
  beforeEach(async () => {
    await renderScreen(SeatComparisonScreen, { params: { modelId: 'my-juggler-v' } });
    await typeSeat(326, 4050, 17, 9);
    await typeSeat(327, 3420, 14, 16);
  });

  it('ranks the likeliest high setting first', () => {
    expect(getSeatRows()[0]).toHaveTextContent(/^327/);
  });

  it('shows the totals of all seats', () => {
    expect(screen.getByText(/^2 machines: 7,470G · REG.1\/298\.8/)).toBeOnTheScreen();
  });

  it('updates a unit that is typed again', async () => {
    await typeSeat(326, 4500, 19, 12);
    expect(seatListsValue.get().lists[0].seats).toMatchObject([{ unit: 327 }, { unit: 326, games: 4500 }]);
  });

  it('ranks a mistyped seat last', async () => {
    await typeSeat(328, 126, 9, 9);
    expect(getSeatRows()[2]).toHaveTextContent(/^328.*—$/);
  });

  it('clears the list after confirmation', async () => {
    await pressButton('Clear the list');
    await pressButton('Delete');
    expect(screen.queryAllByTestId('seat-row')).toEqual([]);
  });

  it('keeps the list while another model is compared', async () => {
    await pickModel(/^Machine/, 'ファンキー2', 'Funky Juggler 2');
    await pickModel(/^Machine/, 'マイジャグ5', 'My Juggler V');
    expect(getSeatRows()).toHaveLength(2);
  });
});

it('orders AT machines by the distance to the ceiling', async () => {
  await renderScreen(SeatComparisonScreen, { params: { modelId: 'monkey-turn-v' } });
  await typeSeat(501, 120);
  await typeSeat(502, 412);
  expect(getSeatRows()[0]).toHaveTextContent(/^502.*383/);
});

it('does not rank a count far beyond the ceiling', async () => {
  await renderScreen(SeatComparisonScreen, { params: { modelId: 'monkey-turn-v' } });
  await typeSeat(501, 915);
  expect(screen.getByText(/unlikely on this model/)).toBeOnTheScreen();
});

it("reopens today's list", async () => {
  await renderScreen(SeatComparisonScreen, {
    records: { 'guest/seat-lists': { lists: [buildSeatList('2027-01-22')] } },
  });
  expect(getSeatRows()).toHaveLength(3);
});

it("does not reopen yesterday's list", async () => {
  await renderScreen(SeatComparisonScreen, {
    records: { 'guest/seat-lists': { lists: [buildSeatList('2027-01-21')] } },
  });
  expect(screen.getByText('Choose the model')).toBeOnTheScreen();
});

it("ranks with the hall's saved days, and says so", async () => {
  await renderScreen(SeatComparisonScreen, {
    records: {
      'guest/seat-lists': { lists: [buildSeatList('2027-01-22')] },
      'guest/hall-analyses': [buildHallAnalysis()],
    },
  });
  expect(await screen.findByText(/this hall’s 1 saved day/)).toBeOnTheScreen();
});
