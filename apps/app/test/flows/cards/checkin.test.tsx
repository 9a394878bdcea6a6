import { screen } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../adapters/location.fake';
import { buildMission, renderCards } from '../../cards';
import { createApiError } from '../../fake-api';
import { pressButton, setOnline } from '../../interactions';

const HALL = {
  id: 'hall',
  name: 'Test Hall',
  prefecture: '東京都',
  address: '東京都新宿区',
  lat: 35.69,
  lng: 139.7,
  openTime: null,
  closeTime: null,
  slotCount: null,
  pachinkoCount: null,
  isLocationApproximate: false,
  isClosed: false,
  installedModels: [],
  confirmationDates: {},
};

async function renderHall({ checkinError, hall, missions = [buildMission()], ...options } = {}) {
  let checkins = [];
  const createCheckin = jest.fn(() => {
    if (checkinError) throw checkinError;
    checkins = [{ id: 'checkin', hallId: HALL.id }];
    missions[0].count += 1;
    return checkins[0];
  });
  const api = {
    'GET /halls/hall': () => ({ ...HALL, ...hall }),
    'GET /checkins/today': () => ({ items: checkins }),
    'POST /checkins': createCheckin,
  };
  const { adapters } = await renderCards({ path: 'halls/hall', missions, api, ...options });
  await screen.findByRole('button', { name: 'Check in' });
  return { adapters, createCheckin };
}

it('sends the hall and the position', async () => {
  const { createCheckin } = await renderHall();
  await pressButton('Check in');
  expect(createCheckin.mock.calls[0][0].body).toEqual({ hallId: 'hall', ...FAKE_POSITION });
});

it('shows the new progress after a check-in', async () => {
  await renderHall();
  await pressButton('Check in');
  expect(await screen.findAllByLabelText('Progress: 2 of 3')).not.toHaveLength(0);
});

it("shows the distance of a rejected check-in on the hall's page", async () => {
  const { adapters } = await renderHall({
    checkinError: createApiError(422, 'too_far_from_hall', { distanceM: 400 }),
  });
  adapters.location.getPosition.mockResolvedValue({ lat: HALL.lat + 0.0036, lng: HALL.lng, accuracyM: 10 });
  await pressButton('Check in');
  await pressButton('Close');
  expect(screen.getByText('400m away')).toBeOnTheScreen();
});

it('disables the button after a check-in', async () => {
  await renderHall();
  await pressButton('Check in');
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Checked in today' })).toBeDisabled();
});

it.each([
  ['too_far_from_hall', { distanceM: 400 }, 'You are 400m from Test Hall. Get within 150m to check in.'],
  ['location_inaccurate', { accuracyM: 250 }, /about 250m.*Move to the entrance/s],
  ['already_checked_in', undefined, 'You have already checked in here today.'],
])('explains the error %s', async (code, details, expectedText) => {
  await renderHall({ checkinError: createApiError(422, code, details) });
  await pressButton('Check in');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("mentions a hall's approximate position when the distance is too large", async () => {
  await renderHall({
    hall: { isLocationApproximate: true },
    checkinError: createApiError(422, 'too_far_from_hall', { distanceM: 400 }),
  });
  await pressButton('Check in');
  expect(await screen.findByText(/even when you are inside/)).toBeOnTheScreen();
});

it.each([
  ['denied', 'Open Settings'],
  ['servicesOff', /turn on location services/],
  ['noFix', /Move to the entrance/],
])('explains the location failure %s without a request', async (failure, expectedText) => {
  const { adapters, createCheckin } = await renderHall();
  adapters.location.getPosition.mockResolvedValue(failure);
  await pressButton('Check in');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(createCheckin).not.toHaveBeenCalled();
});

it('disables check-in offline', async () => {
  await renderHall();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

it('asks a guest to sign in first', async () => {
  await renderHall({ user: undefined });
  await pressButton('Check in');
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it("omits another hall's mission", async () => {
  await renderHall({
    missions: [null, 'hall', 'other'].map((hallId) => buildMission({ id: `at-${hallId}`, hallId })),
  });
  const cards = await screen.findAllByTestId(/^mission-/);
  expect(cards.map((card) => card.props.testID)).toEqual(['mission-at-null', 'mission-at-hall']);
});
