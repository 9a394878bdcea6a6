import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { BalanceImportScreen } from '@/screens/balance/BalanceImportScreen';
import { BalanceScreen } from '@/screens/balance/BalanceScreen';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { createPickedFile } from '../../adapters/files.fake';
import { advanceTime, pressButton } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderScreen } from '../../render-screen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const TABLE = '日付\t投資\t回収\n2026/5/1\t9000\t21500\n2026/5/3\t14000\t0\n合計\t23000\t21500';
const SHIFT_JIS_FILE = createPickedFile(
  readFileSync(path.join(__dirname, '../../balance-files/balance-mypachi.sjis.csv')),
);

async function pasteTable(text) {
  getStringAsync.mockResolvedValue(text);
  await renderScreen(BalanceImportScreen);
  await pressButton('Paste');
}

async function pickFile(file, sourceName) {
  const { adapters } = await renderScreen(BalanceImportScreen);
  adapters.files.pickFile.mockResolvedValue(file);
  await pressButton('Choose a file');
  await pressButton(sourceName);
}

it('previews the count and total of a Shift_JIS file', async () => {
  await pickFile(SHIFT_JIS_FILE, /Shift_JIS/);
  expect(screen.getByTestId('import-totals')).toHaveTextContent(/2 results-¥1,500/);
});

it('suggests the other encoding for unreadable text', async () => {
  await pickFile(SHIFT_JIS_FILE, /UTF-8/);
  expect(screen.getByText(/Try the other choice/)).toBeOnTheScreen();
});

it('rejects an oversized file', async () => {
  await pickFile({ name: 'huge.csv', byteCount: 2 ** 30 }, /UTF-8/);
  expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
});

it('lists a skipped row with its cause', async () => {
  await pasteTable(TABLE);
  expect(screen.getByText('Line 4 · No date')).toBeOnTheScreen();
});

it('asks for a missing year', async () => {
  await pasteTable('日付,投資,回収\n5月1日,9000,0');
  await pressButton('2025');
  expect(screen.getByTestId('import-totals')).toHaveTextContent(/May 1, 2025/);
});

it('disables the import until the table is parsed with the changed year', async () => {
  await pasteTable('日付,投資,回収\n5月1日,9000,0');
  await pressButton('2025');
  fireEvent.press(screen.getByRole('button', { name: '2024' }));
  expect(screen.getByRole('button', { name: 'Import 1 result' })).toBeDisabled();
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Import 1 result' })).toBeEnabled();
});

it('reads a column that the player assigns', async () => {
  await pasteTable('日付,投資,戻り\n2026/5/1,9000,10000');
  await pressButton(/戻り/);
  await pressButton('Out (¥)', 'radio');
  expect(screen.getByTestId('import-totals')).toHaveTextContent(/\+¥1,000/);
});

describe('after an import', () => {
  beforeEach(async () => {
    await pasteTable(TABLE);
    await pressButton('Import 2 results');
  });

  it('the results are in the book after a restart', async () => {
    screen.unmount();
    await renderScreen(BalanceScreen);
    await pressButton('All time', 'tab');
    expect(screen.getByTestId('balance-totals')).toHaveTextContent(/^-¥1,500/);
  });

  it('the same table has nothing to add', async () => {
    await pressButton('Paste');
    expect(screen.getByText(/2 rows have the date and amounts/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 0 results' })).toBeDisabled();
  });

  it('undo removes the results', async () => {
    await pressButton('Undo');
    await pressButton('Delete');
    expect(playSessionCollection.listLoaded()).toEqual([]);
  });
});

it('shares every month as one CSV file', async () => {
  const session = buildPlaySession({ status: 'ended', startedAt: '2020-03-10T03:00:00.000Z' });
  const { adapters } = await renderScreen(BalanceScreen, { records: { 'guest/play-sessions': [session] } });
  await pressButton('Menu');
  await pressButton(/Export CSV/);
  expect(adapters.files.writeTemporaryFile.mock.calls[0][1]).toContain('2020/03/10');
  expect(adapters.sharing.shareCsvFile).toHaveBeenCalledWith(
    'file:///cache/rokuscope-balance-2027-01-22.csv',
    'Balance book',
  );
});
