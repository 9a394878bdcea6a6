import { MAX_INSTALLED_MODEL_NAME_LENGTH } from '@rokuscope/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../adapters/location.fake';
import { createApiError } from '../../fake-api';
import { buildHallAnalysis, STRONG_ROWS } from '../../hall-analyses';
import { buildHall, mockDirectory, mockListHandler } from '../../hall-directory';
import { advanceTime, pickModel, pressButton, typeText } from '../../interactions';
import { renderApp } from '../../render-app';
import { buildUser } from '../../users';

const JUGGLER = { modelId: 'my-juggler-v', modelName: 'マイジャグラーV', units: 3 };
const UNCATALOGUED = { modelId: null, modelName: 'テスト機', units: 1 };

/** Returns the adapters and `changes`, the suggestions that the server received. */
async function renderAsMember({ path = 'halls/a', hall, api, records } = {}) {
  const changes = [];
  const { adapters } = await renderApp({
    path,
    user: {},
    records,
    api: {
      'GET /halls/a': () => buildHall('a', 400, hall),
      'POST /hall-suggestions': ({ body }) => void changes.push(body),
      ...api,
    },
  });
  return { adapters, changes };
}

describe("a hall's details", () => {
  async function openForm(title) {
    await pressButton('Suggest an edit');
    await pressButton(title);
  }

  it('sends hours that were typed without a colon', async () => {
    const { changes } = await renderAsMember();
    await openForm(/^Hours/);
    await typeText('Opens', '9');
    await typeText('Closes', '2245');
    await pressButton('Send suggestion');
    expect(changes).toEqual([{ kind: 'hours', hallId: 'a', openTime: '09:00', closeTime: '22:45' }]);
  });

  it('explains an invalid time', async () => {
    await renderAsMember({ hall: { openTime: '10:00', closeTime: '22:45' } });
    await openForm(/^Hours/);
    await typeText('Closes', '2275');
    await pressButton('Send suggestion');
    expect(screen.getByText('Enter a time like 10:00 or 2245')).toBeOnTheScreen();
  });

  it('explains equal opening and closing times', async () => {
    await renderAsMember({ hall: { openTime: '10:00', closeTime: '22:45' } });
    await openForm(/^Hours/);
    await typeText('Closes', '10');
    await pressButton('Send suggestion');
    expect(screen.getByText('This is the same as the opening time')).toBeOnTheScreen();
  });

  it('sends only the machine count that was edited', async () => {
    const { changes } = await renderAsMember({ hall: { slotCount: 300, pachinkoCount: 200 } });
    await openForm(/^Number of machines/);
    await typeText('Slot', '１,２００');
    await pressButton('Send suggestion');
    expect(changes).toEqual([{ kind: 'machineCounts', hallId: 'a', slotCount: 1200 }]);
  });

  it('keeps the input when the daily limit is reached', async () => {
    await renderAsMember({
      api: {
        'POST /hall-suggestions': () => Promise.reject(createApiError(429, 'suggestion_limit_reached')),
      },
    });
    await openForm(/^Number of machines/);
    await typeText('Slot', '300');
    await pressButton('Send suggestion');
    expect(screen.getByText(/today’s limit of suggestions/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('300')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderApp({ path: 'halls/a', api: { 'GET /halls/a': () => buildHall('a', 0) } });
    await pressButton('Suggest an edit');
    expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  });

  it('does not send a position that is too inaccurate for a check-in', async () => {
    const { adapters, changes } = await renderAsMember({ hall: { isLocationApproximate: true } });
    adapters.location.getPosition.mockResolvedValue({ ...FAKE_POSITION, accuracyM: 101 });
    await pressButton('I am inside this hall');
    await pressButton('Send my location');
    expect(screen.getByText('Your location is not precise enough')).toBeOnTheScreen();
    expect(changes).toEqual([]);
  });

  it('sends a closure', async () => {
    const { changes } = await renderAsMember();
    await pressButton('Suggest an edit');
    await pressButton(/It has closed down/);
    await pressButton('Send suggestion');
    expect(changes).toEqual([{ kind: 'closure', hallId: 'a', isClosed: true }]);
  });
});

describe('installed models', () => {
  async function addModel(name, units) {
    await pressButton('Add a machine');
    await pickModel(/^(Machine|Model)( name)?$/, name, 'My Juggler V');
    await typeText('Units', units);
    await pressButton('Save');
  }

  it('sends the edited list', async () => {
    const { changes } = await renderAsMember({ hall: { installedModels: [UNCATALOGUED] } });
    await pressButton('Update machines');
    await pressButton('Remove テスト機');
    await addModel('my juggler v', '3');
    await pressButton('Send suggestion');
    expect(changes).toEqual([
      { kind: 'installedModels', hallId: 'a', installedModels: [JUGGLER], baseModels: [UNCATALOGUED] },
    ]);
  });

  it('rejects another spelling of a listed model', async () => {
    await renderAsMember({ path: 'halls/a/suggest-models', hall: { installedModels: [JUGGLER] } });
    await addModel('My Juggler V', '');
    expect(screen.getByText('This machine is already in the list')).toBeOnTheScreen();
  });

  it('explains a typed name that exceeds MAX_INSTALLED_MODEL_NAME_LENGTH', async () => {
    const name = 'x'.repeat(MAX_INSTALLED_MODEL_NAME_LENGTH + 1);
    await renderAsMember({ path: 'halls/a/suggest-models' });
    await pressButton('Add a machine');
    await pickModel(/^(Machine|Model)( name)?$/, name, new RegExp(name));
    await pressButton('Save');
    expect(screen.getByText(new RegExp(`${MAX_INSTALLED_MODEL_NAME_LENGTH} characters`))).toBeOnTheScreen();
  });

  it('sends the units of an analysis, unplayed ones included, and keeps the listed pachinko', async () => {
    const pachinko = { modelId: 'p-evangelion-15', modelName: 'エヴァ15', units: 20 };
    const analysis = buildHallAnalysis({
      hallId: 'a',
      rows: [...STRONG_ROWS, { unit: 200, modelName: 'テスト機', games: 0, diff: null }],
    });
    const { changes } = await renderAsMember({
      path: `hall-analyses/${analysis.id}`,
      hall: { installedModels: [pachinko, { ...JUGGLER, units: 40 }] },
      records: { [`${buildUser().id}/hall-analyses`]: [analysis] },
    });
    await pressButton('Suggest as installed machines');
    expect(changes).toEqual([
      {
        kind: 'installedModels',
        hallId: 'a',
        observedOn: analysis.date,
        installedModels: [JUGGLER, UNCATALOGUED],
        baseModels: [{ ...JUGGLER, units: 40 }],
      },
    ]);
  });
});

describe('a missing hall', () => {
  async function searchText(placeholder, text) {
    fireEvent.changeText(await screen.findByPlaceholderText(placeholder), text);
    await advanceTime(500);
  }

  it('is sent from an empty search, with the current position', async () => {
    const { changes } = await renderAsMember({
      path: 'halls',
      api: { 'GET /halls/directory': mockDirectory() },
    });
    await searchText('Hall or station', '新店');
    await pressButton('Suggest a missing hall');
    await typeText('Address', '〒160-0022 東京都新宿区3-1');
    await pressButton(/I am inside this hall/, 'radio');
    await pressButton('Send suggestion');
    expect(changes).toEqual([
      { kind: 'newHall', name: '新店', prefecture: '東京都', address: '東京都新宿区3-1', ...FAKE_POSITION },
    ]);
  });

  it('is sent with a station as its approximate position', async () => {
    const station = { id: 1, name: '梅田', nameLatin: 'Umeda', prefecture: '大阪府', lat: 34.7, lng: 135.5 };
    const { changes } = await renderAsMember({
      path: 'suggest-hall?hallName=New',
      api: { 'GET /stations': mockListHandler(station) },
    });
    await pressButton(/Prefecture/);
    await pressButton('Osaka');
    await typeText('Address', '大阪市北区');
    await pressButton(/nearest station/, 'radio');
    await searchText('Station name', 'ume');
    await pressButton(/Umeda Station/);
    await pressButton('Send suggestion');
    expect(changes).toMatchObject([{ address: '大阪府大阪市北区', lat: 34.7, accuracyM: null }]);
  });

  it('explains an invisible character in the name', async () => {
    await renderAsMember({ path: 'suggest-hall' });
    await typeText('Name, with the branch', '新\u202e店');
    await pressButton('Send suggestion');
    expect(screen.getByText(/invisible character/)).toBeOnTheScreen();
  });

  it('requires a position', async () => {
    await renderAsMember({ path: 'suggest-hall' });
    await pressButton('Send suggestion');
    expect(screen.getByText('Choose your location or a station')).toBeOnTheScreen();
  });

  it('starts from the name of a private hall', async () => {
    await renderAsMember({ path: 'hall-analyses/new?hallId=private_1&hallName=Mine' });
    await pressButton('Suggest it for the directory');
    expect(screen.getByLabelText('Name, with the branch')).toHaveDisplayValue('Mine');
  });
});
