import models from '@rokuscope/shared/data/models.json';
import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../interactions';
import { createCatalogApi } from '../../model-catalog';
import { buildPlaySession } from '../../play-sessions';
import { buildPage, buildPost, MEMBER } from '../../posts';
import { renderApp } from '../../render-app';

const SEARCH_LABEL = 'Search by name or nickname';

describe('model directory', () => {
  beforeEach(() => renderApp({ path: 'models' }));

  it('finds a series by its Korean name', async () => {
    await typeText(SEARCH_LABEL, '저글러');
    expect(screen.getByText('10 machines')).toBeOnTheScreen();
  });

  it('combines the search with the type filter', async () => {
    await typeText(SEARCH_LABEL, 'ghoul');
    await pressButton('Pachinko', 'tab');
    expect(screen.getByText('e Tokyo Ghoul')).toBeOnTheScreen();
    expect(screen.queryByText('Tokyo Ghoul')).toBeNull();
  });

  it('resets the search and the filter from the empty state', async () => {
    await typeText(SEARCH_LABEL, 'juggler');
    await pressButton('Pachinko', 'tab');
    await pressButton('Show all machines');
    expect(screen.getByText(`${models.length} machines`)).toBeOnTheScreen();
  });

  it("opens a model's page with its maker and release date", async () => {
    await typeText(SEARCH_LABEL, 'マイジャグ5');
    await pressButton(/My Juggler V/);
    expect(screen.getByText('Kita Denshi')).toBeOnTheScreen();
    expect(screen.getByText('Dec 6, 2021')).toBeOnTheScreen();
  });
});

it('starts the directory with the recently played models', async () => {
  const records = { 'guest/play-sessions': [buildPlaySession({ modelId: 'king-hanahana' })] };
  await renderApp({ path: 'models', records });
  expect(screen.getByText('Recently played')).toBeOnTheScreen();
  expect(screen.getByText('King Hanahana')).toBeOnTheScreen();
});

describe('model detail', () => {
  it('lists the bonus rates, their total and the payout rate per setting', async () => {
    await renderApp({ path: 'models/my-juggler-v' });
    expect(
      screen.getByLabelText('Setting 1, BIG 1/273.1, REG 1/409.6, Combined 1/163.9, Payout 97.0%'),
    ).toBeOnTheScreen();
  });

  it('gives a frequent koyaku two decimals', async () => {
    await renderApp({ path: 'models/my-juggler-v' });
    expect(screen.getByText('1/5.90')).toBeOnTheScreen();
  });

  it('marks third-party estimates', async () => {
    await renderApp({ path: 'models/my-juggler-v' });
    expect(screen.getByText('Grape*')).toBeOnTheScreen();
    expect(screen.getByText(/^\* A third-party estimate/)).toBeOnTheScreen();
  });

  it('lists only existing settings, under their own labels', async () => {
    await renderApp({ path: 'models/new-king-hanahana-v' });
    expect(screen.getByLabelText(/^Setting V, BIG/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Setting [56], BIG/)).toBeNull();
  });

  it('names the best counter and the games that it takes', async () => {
    await renderApp({ path: 'models/my-juggler-v' });
    expect(screen.getByText('Best clue: REG')).toBeOnTheScreen();
    expect(screen.getByText(/about 2,500 games to tell setting 6 from setting 1/)).toBeOnTheScreen();
  });

  it('warns when the best counter takes more than a day', async () => {
    await renderApp({ path: 'models/valvrave-2' });
    expect(screen.getByText(/more than a full day of play/)).toBeOnTheScreen();
  });

  it('leads an AT model with its ceilings, then its hints', async () => {
    await renderApp({ path: 'models/monkey-turn-v' });
    const titles = screen.getAllByText(/^(Ceiling|Setting hint|Odds and payout by setting)$/);
    expect(titles.flatMap(({ children }) => children)).toEqual([
      'Ceiling',
      'Setting hint',
      'Odds and payout by setting',
    ]);
  });

  it('shows a ceiling with its limit after a setting change', async () => {
    await renderApp({ path: 'models/monkey-turn-v' });
    expect(screen.getByText('795G+α')).toBeOnTheScreen();
    expect(screen.getByText('After a setting change: 495G+α')).toBeOnTheScreen();
  });

  it('hides only the ceiling whose unit a newer server added', async () => {
    const model = models.find(({ id }) => id === 'monkey-turn-v');
    const [ceiling] = model.ceilings;
    const ceilings = [
      { ...ceiling, id: 'new', countUnit: 'laps' },
      { ...ceiling, limit: 777 },
    ];
    await renderApp({ path: 'models/monkey-turn-v', api: createCatalogApi([{ ...model, ceilings }]) });
    expect(await screen.findByText('777G+α')).toBeOnTheScreen();
    expect(screen.getAllByText('Reward: AT')).toHaveLength(1);
  });

  it('expands a hint group to its translated options and meanings', async () => {
    await renderApp({ path: 'models/monkey-turn-v' });
    await pressButton('Effect · サブ液晶の舟券');
    expect(screen.getByLabelText(/^Silver, Even setting/)).toBeOnTheScreen();
  });

  it("lists a hint's rate per setting", async () => {
    await renderApp({ path: 'models/king-hanahana' });
    expect(
      screen.getByLabelText(/^Blue, Odd setting .*, Setting 1 36\.0%, Setting 2 23\.2%/),
    ).toBeOnTheScreen();
  });

  it('says what to aim for', async () => {
    await renderApp({ path: 'models/monkey-turn-v' });
    expect(screen.getByText('Aim for BAR on the left reel.')).toBeOnTheScreen();
  });

  it('opens the definition of a term', async () => {
    await renderApp({ path: 'models/my-juggler-v' });
    await pressButton('What “Payout” means');
    expect(screen.getByText(/^Medals paid out as a share of medals bet/)).toBeOnTheScreen();
  });

  it("leads from a definition to the glossary, which explains a hall's data counter", async () => {
    await renderApp({ path: 'models/my-juggler-v' });
    await pressButton('What “Payout” means');
    await pressButton('See all terms');
    expect(screen.getByText('Games since the last hit')).toBeOnTheScreen();
  });

  it('marks the border of a pachinko model as an estimate', async () => {
    await renderApp({ path: 'models/e-hokuto-no-ken-11' });
    expect(screen.getByText('17.4*')).toBeOnTheScreen();
  });

  it('shows only the known values of a pachinko model', async () => {
    await renderApp({ path: 'models/p-oumi-monogatari-5-special' });
    expect(screen.getByLabelText('Jackpot odds, 1/319.6')).toBeOnTheScreen();
    expect(screen.queryByText('Jackpot odds in RUSH')).toBeNull();
  });

  it('derives the probability of a jackpot within a spin count', async () => {
    await renderApp({ path: 'models/p-evangelion-15' });
    expect(screen.getByLabelText('Within 1,000 spins, 95.6%')).toBeOnTheScreen();
  });

  it("shows the model's recent posts", async () => {
    const api = { 'GET /posts': ({ params }) => buildPage([buildPost({ text: `About ${params.model}` })]) };
    await renderApp({ path: 'models/king-hanahana', api });
    expect(await screen.findByText('About king-hanahana')).toBeOnTheScreen();
  });

  it('starts a play session on the model', async () => {
    await renderApp({ path: 'models/king-hanahana' });
    await pressButton('Start a session');
    await pressButton('Start counting');
    expect(screen.getByRole('heading', { name: 'King Hanahana' })).toBeOnTheScreen();
  });

  it('offers the directory for an unknown modelId', async () => {
    await renderApp({ path: 'models/unknown' });
    await pressButton('Show all machines');
    expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  });
});

describe('ModelField', () => {
  async function openPicker(records) {
    await renderApp({ path: 'compose', user: MEMBER, records });
    await pressButton(/^Machine/);
  }

  async function selectKingHanahana() {
    await openPicker();
    await typeText(SEARCH_LABEL, 'キンハナ');
    await pressButton(/^King Hanahana/);
  }

  it('selects a search result', async () => {
    await selectKingHanahana();
    expect(screen.getByRole('button', { name: /^Machine/ })).toHaveTextContent(/King Hanahana/);
  });

  it('clears the selection', async () => {
    await selectKingHanahana();
    await pressButton(/^Machine/);
    await pressButton('No machine');
    expect(screen.getByRole('button', { name: /^Machine/ })).toHaveTextContent(/Not selected/);
  });

  it('lists a recently played model without a search', async () => {
    await openPicker({ [`${MEMBER.id}/play-sessions`]: [buildPlaySession({ modelId: 'lycoris-recoil' })] });
    expect(screen.getByText(/リコリス・リコイル · 2026/)).toBeOnTheScreen();
  });
});
