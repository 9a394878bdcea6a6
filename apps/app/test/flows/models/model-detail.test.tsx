import { useNavigation } from '@react-navigation/native';
import models from '@rokuscope/shared/data/models.json';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ModelScreen } from '@/screens/models/ModelScreen';
import { pressButton } from '../../interactions';
import { createCatalogApi } from '../../model-catalog';
import { buildPage, buildPost } from '../../posts';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

/** Matches a missing value, an unfilled placeholder or an untranslated message key. */
const INVALID_TEXT_PATTERN = /undefined|NaN|Infinity|null|{{|\b(catalog|glossary|models)\.\w/;

it('renders the page of every catalogue model', async () => {
  const onMount = jest.fn();
  await renderScreen(
    function ObservedModelScreen(props) {
      const navigation = useNavigation();
      useEffect(() => onMount(navigation), [navigation]);
      return <ModelScreen {...props} />;
    },
    { params: { modelId: models[0].id } },
  );
  const [navigation] = onMount.mock.lastCall;

  for (const { id, name } of models) {
    act(() => navigation.setParams({ modelId: id }));
    const texts = screen.root.findAllByType('Text').flatMap(({ children }) => children);
    expect(texts).toContain(name);
    expect({ id, invalidTexts: texts.filter((text) => INVALID_TEXT_PATTERN.test(text)) }).toEqual({
      id,
      invalidTexts: [],
    });
  }
});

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

it("lists an AT model's ceilings and hints before its rates", async () => {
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
  expect(screen.getByLabelText('Search by name or nickname')).toBeOnTheScreen();
});
