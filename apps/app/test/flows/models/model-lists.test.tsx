import models from '@rokuscope/shared/data/models.json';
import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { MEMBER } from '../../posts';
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
