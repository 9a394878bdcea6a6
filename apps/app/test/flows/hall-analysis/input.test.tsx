import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { hallAnalysisCollection } from '@/stores/hall-analysis/hall-analyses';
import { createPickedFile } from '../../adapters/files.fake';
import { buildHallAnalysis } from '../../hall-analyses';
import { buildHall, mockDirectory } from '../../hall-directory';
import { advanceTime, pickModel, pressButton, typeNumber, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const INPUT_PATH = 'hall-analyses/new?hallId=sample_shinjuku&hallName=Shinjuku';
const TYPED_ROWS = '102 マイジャグラーV 8000 2400\n103 マイジャグラーV 1000 -600\n105 Prototype 5000 500';

function createCsv(...hallDays) {
  const lines = hallDays.flatMap((hallDay) =>
    [1, 2, 3].map((unit) => `${hallDay},${unit},Prototype,5000,-300`),
  );
  return ['店舗名,日付,台番,機種,G数,差枚', ...lines].join('\n');
}

async function pasteText(text) {
  getStringAsync.mockResolvedValue(text);
  await pressButton('Paste');
}

describe('typed text', () => {
  beforeEach(() => renderApp({ path: INPUT_PATH }));

  it('names the line and the cause of a skipped row', async () => {
    await typeText('Machine data', `${TYPED_ROWS}\n104 Prototype 5.000 500`);
    await pressButton('Skipped 1');
    expect(screen.getByText('Line 4 · “5.000” is not a whole number like -1200')).toBeOnTheScreen();
  });

  it('is read after its ambiguous columns are chosen', async () => {
    await typeText('Machine data', 'Prototype\t101\t1200\t5000');
    await pressButton(/^Column 3/);
    await pressButton('Medal diff.', 'radio');
    await pressButton(/^Column 4/);
    await pressButton('Games', 'radio');
    expect(screen.getByText('+1,200')).toBeOnTheScreen();
  });

  it('leaves no rows when it is emptied', async () => {
    await typeText('Machine data', TYPED_ROWS);
    await typeText('Machine data', '');
    expect(screen.queryByText('+2,400')).toBeNull();
  });

  it('needs three played rows', async () => {
    await typeText('Machine data', TYPED_ROWS.replace('5000 500', '0 0'));
    await pressButton('Analyse');
    expect(screen.getByText('At least 3 played machines are needed')).toBeOnTheScreen();
  });

  it('is not discarded without confirmation', async () => {
    await typeText('Machine data', TYPED_ROWS);
    await pressButton('Back');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('is saved once when Analyse is pressed twice in one tick', async () => {
    await typeText('Machine data', TYPED_ROWS);
    const button = screen.getByRole('button', { name: 'Analyse' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(hallAnalysisCollection.listLoaded()).toHaveLength(1);
  });

  it('is saved under the date picked in the calendar', async () => {
    await pressButton(/^Date/);
    await pressButton('Previous month');
    await pressButton(/ 15th, /);
    await typeText('Machine data', TYPED_ROWS);
    await pressButton('Analyse');
    expect(hallAnalysisCollection.listLoaded()).toMatchObject([{ date: '2026-12-15' }]);
  });
});

describe('pastes', () => {
  beforeEach(() => renderApp({ path: INPUT_PATH }));

  it('add up', async () => {
    await pasteText(TYPED_ROWS);
    await pasteText('201 Prototype 4000 -500');
    expect(screen.getByText('To be saved · 4 rows')).toBeOnTheScreen();
  });

  it('keep their own warnings', async () => {
    await pasteText(`${TYPED_ROWS}\n104 Prototype 5.000 500`);
    await pasteText('201 Prototype 4000 -500');
    expect(screen.getByText(/^1 row could not be read/)).toBeOnTheScreen();
  });

  it('can be removed one by one', async () => {
    await pasteText(TYPED_ROWS);
    await pasteText('201 Prototype 4000 -500');
    await pressButton('Remove Paste 1');
    expect(screen.getByText('To be saved · 1 row')).toBeOnTheScreen();
  });

  it('do not share the model that was chosen for unnamed rows', async () => {
    await pasteText('台番,G数,差枚\n101,5000,-300');
    await pickModel('Model of the unnamed rows', 'マイジャグ5', 'My Juggler V');
    await pasteText('台番,G数,差枚\n201,4000,-500');
    expect(screen.getAllByText('Unknown model')).toHaveLength(1);
  });

  it('let the player reject a line as a model name', async () => {
    await pasteText('台番,G数,差枚\nマイジャグラーV\n101,5000,-300\nNews\n102,4000,200');
    await pressButton('News', 'checkbox');
    expect(screen.getAllByText('マイジャグラーV')).toHaveLength(2);
  });

  it('warn when they name another hall than the chosen one', async () => {
    await pasteText(createCsv('East,2027/1/5'));
    expect(screen.getByText(/^The data says “East”/)).toBeOnTheScreen();
  });
});

describe('row form', () => {
  beforeEach(async () => {
    await renderApp({ path: INPUT_PATH });
    await pasteText(TYPED_ROWS);
    await pressButton('Add a row');
  });

  it('adds a row with a negative diff', async () => {
    await typeNumber('Number', 7);
    await typeNumber('Games', 3000);
    await typeNumber('Medal diff.', 450);
    await pressButton('Minus');
    await pressButton('Add');
    await pressButton('Close');
    expect(screen.getByText('-450')).toBeOnTheScreen();
  });

  it('keeps the model of a pasted unit that it replaces', async () => {
    await typeNumber('Number', 105);
    await typeNumber('Games', 6000);
    await pressButton('Replace');
    await pressButton('Close');
    await pressButton('Analyse');
    expect(hallAnalysisCollection.listLoaded()[0].table).toMatchObject({
      modelNames: ['マイジャグラーV', 'Prototype'],
      games: [8000, 1000, 6000],
    });
  });
});

describe('saving', () => {
  function renderWithSavedDay() {
    return renderApp({
      path: INPUT_PATH,
      records: { 'guest/hall-analyses': [buildHallAnalysis({ date: '2027-01-22' })] },
    });
  }

  it.each([
    ['Merge', [101, 102, 103, 105]],
    ['Replace', [102, 103, 105]],
    ['Skip', [101, 102, 103]],
  ])('applies %s to a day that is already saved', async (choice, expectedUnits) => {
    await renderWithSavedDay();
    await pasteText(TYPED_ROWS);
    await pressButton('Analyse');
    await pressButton(choice);
    expect(hallAnalysisCollection.listLoaded()).toMatchObject([{ table: { unit: expectedUnits } }]);
  });

  it('does not offer to replace a saved day with a single row', async () => {
    await renderWithSavedDay();
    await pasteText('201 Prototype 4000 -500');
    await pressButton('Analyse');
    expect(screen.getByText('Merge')).toBeOnTheScreen();
    expect(screen.queryByText('Replace')).toBeNull();
  });

  it('saves every hall and day of a file with one confirmation', async () => {
    const { adapters } = await renderApp({ path: INPUT_PATH });
    adapters.files.pickFile.mockResolvedValue(
      createPickedFile(createCsv('Shinjuku,2027/1/6', 'Shinjuku,2027/1/5', 'East,2027/1/4')),
    );
    await pressButton('CSV');
    await pressButton('UTF-8');
    await pressButton('Save 3 days');
    expect(hallAnalysisCollection.listLoaded()).toMatchObject([
      { hallId: 'sample_shinjuku', date: '2027-01-06' },
      { hallId: 'sample_shinjuku', date: '2027-01-05' },
      { hallName: 'East', date: '2027-01-04' },
    ]);
  });

  it("saves a page under its title's hall and date", async () => {
    await renderApp({ path: 'hall-analyses/new', records: { 'guest/hall-analyses': [buildHallAnalysis()] } });
    await pasteText(`8/23(日) サンプルホール新宿\n${TYPED_ROWS}`);
    await pressButton('Analyse');
    expect(hallAnalysisCollection.listLoaded()[1]).toMatchObject({
      hallId: 'sample_shinjuku',
      date: '2026-08-23',
    });
  });

  it.each([
    ['the listed hall with its name', ['east'], /^east$/],
    ['a private hall when two listed halls have its name', ['east', 'other'], /^private_/],
  ])('saves a page under %s', async (_, hallIds, expectedId) => {
    const directory = mockDirectory(...hallIds.map((id) => buildHall(id, 0, { name: '見本ホール 東' })));
    await renderApp({ path: 'hall-analyses/new', api: { 'GET /halls/directory': directory } });
    await pasteText(`8/23(日) 見本ホール東\n${TYPED_ROWS}`);
    await pressButton('Analyse');
    expect(hallAnalysisCollection.listLoaded()[0].hallId).toMatch(expectedId);
  });

  it("opens the hall's page after several days", async () => {
    await renderApp({ path: INPUT_PATH });
    await pasteText(createCsv('Shinjuku,2027/1/6', 'Shinjuku,2027/1/5'));
    await pressButton('Save 2 days');
    expect(screen.getByText('2 days of data')).toBeOnTheScreen();
  });
});
