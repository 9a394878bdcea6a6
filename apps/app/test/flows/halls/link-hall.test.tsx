import { screen } from '@testing-library/react-native';
import { listHallDays } from '@/stores/hall-analysis/hall-analyses';
import { seatListsValue } from '@/stores/hall-analysis/seat-lists';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { createPrivateHall } from '@/utils/halls/hall-reference';
import { buildHallAnalysis, buildSeatList } from '../../hall-analyses';
import { buildHall, buildNote, mockDirectory } from '../../hall-directory';
import { advanceTime, pressButton } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';

const LISTED_HALL = buildHall('a', 100, { name: 'Ekimae Hall' });
const PRIVATE_HALL = createPrivateHall('Ekimae');
const PRIVATE_FIELDS = { hallId: PRIVATE_HALL.id, hallName: PRIVATE_HALL.name };
const OVERLAPPING_DAYS = {
  'guest/hall-analyses': [buildHallAnalysis(PRIVATE_FIELDS), buildHallAnalysis({ hallId: 'a' })],
};

async function linkHall(records) {
  await renderApp({
    path: 'halls',
    api: { 'GET /halls/directory': mockDirectory(LISTED_HALL), 'GET /halls/a': () => LISTED_HALL },
    records: { 'guest/hall-notes': [buildNote(PRIVATE_HALL, { text: 'Corner seats' })], ...records },
  });
  await pressButton('Favourites');
  await pressButton(/Ekimae/);
  await pressButton('Link to a listed hall');
  await pressButton(/Ekimae Hall/);
  await pressButton('Move my records');
  await advanceTime();
}

it("shows a private hall's notes on the listed hall's page", async () => {
  await linkHall();
  expect(await screen.findByText(LISTED_HALL.address)).toBeOnTheScreen();
  expect(screen.getByText('Corner seats')).toBeOnTheScreen();
});

it('moves the sessions', async () => {
  const session = buildPlaySession(PRIVATE_FIELDS);
  await linkHall({ 'guest/play-sessions': [session] });
  expect(playSessionCollection.get(session.id)).toMatchObject({ hallId: 'a', hallName: 'Ekimae Hall' });
});

it('moves the seat lists', async () => {
  await linkHall({ 'guest/seat-lists': { lists: [{ ...buildSeatList('2027-01-22'), hall: PRIVATE_HALL }] } });
  expect(seatListsValue.get().lists).toMatchObject([{ hall: { id: 'a', name: 'Ekimae Hall' } }]);
});

it('moves the saved days', async () => {
  await linkHall({ 'guest/hall-analyses': [buildHallAnalysis(PRIVATE_FIELDS)] });
  await screen.findByText(LISTED_HALL.address);
  expect(screen.getByText('1 day of data')).toBeOnTheScreen();
});

it('removes the private hall from the favourites list', async () => {
  await linkHall();
  await pressButton('Back');
  expect(screen.queryByText('Private halls')).toBeNull();
});

it('moves nothing until the player decides about a day that both halls have', async () => {
  await linkHall(OVERLAPPING_DAYS);
  expect(screen.getByRole('button', { name: /Merge/ })).toBeOnTheScreen();
  expect(listHallDays(PRIVATE_HALL.id)).toHaveLength(1);
});

it('merges a day that both halls have', async () => {
  await linkHall(OVERLAPPING_DAYS);
  await pressButton(/Merge/);
  expect([PRIVATE_HALL.id, 'a'].map((hallId) => listHallDays(hallId).length)).toEqual([0, 1]);
});
