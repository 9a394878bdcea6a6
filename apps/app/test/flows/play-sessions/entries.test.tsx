import { fireEvent, screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { pressButton, typeNumber, typeText } from '../../interactions';
import { renderCounter } from '../../render-counter';

const COUNTS = { games: 2500, big: 9, reg: 8 };
const RANGE_QUESTION = 'Since when have you counted Grape?';

describe('a late first tap', () => {
  beforeEach(async () => {
    await renderCounter(COUNTS);
    await pressButton(/^Grape/);
  });

  it('shows the chosen range on the tile', async () => {
    await pressButton(/^From now on/, 'radio');
    expect(screen.getByLabelText(/^Grape 1 .*From 2,500G/)).toBeOnTheScreen();
  });

  it('asks only once', async () => {
    await pressButton(/^Since I sat down/, 'radio');
    await pressButton(/^Grape/);
    expect(screen.queryByText(RANGE_QUESTION)).toBeNull();
  });
});

describe('the entry list', () => {
  beforeEach(async () => {
    await renderCounter(COUNTS);
    await pressButton(/^BIG/);
    await pressButton('Entries', 'tab');
  });

  it('applies an edit of an earlier entry to the totals', async () => {
    await pressButton(/^Total games 2,500/);
    await typeNumber('BIG', '11');
    await pressButton('Apply');
    await pressButton('Counters', 'tab');
    expect(screen.getByLabelText(/^BIG 12/)).toBeOnTheScreen();
  });

  it('deletes an entry', async () => {
    await pressButton(/^BIG \+1/);
    await pressButton('Delete');
    expect(screen.queryByText('BIG +1')).toBeNull();
  });

  it('undoes a deletion', async () => {
    await pressButton(/^BIG \+1/);
    await pressButton('Delete');
    await pressButton('Undo');
    expect(screen.getByText('BIG +1')).toBeOnTheScreen();
  });
});

it('undoes a hint, cash and a tap with one button', async () => {
  const session = await renderCounter({ modelId: 'king-hanahana', ...COUNTS });
  await pressButton(/^BIG 9/);
  await pressButton('+¥1,000');
  await pressButton('Hints', 'tab');
  await pressButton(/^Blue/);
  for (let index = 0; index < 3; index += 1) await pressButton('Undo');
  expect(playSessionCollection.get(session.id)).toEqual({ ...session, updatedAt: expect.any(String) });
});

it('confirms pending taps with the final game count before a session ends', async () => {
  await renderCounter();
  await pressButton(/^Grape/);
  await pressButton('End');
  await typeNumber('Total games', '6');
  await pressButton('Next');
  expect(screen.getByLabelText(/^Grape 1 · 1\/6\.0/, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a custom counter', () => {
  async function addCounter(name) {
    await pressButton('Add a counter');
    await typeText('Name', name);
    await pressButton('Save');
  }

  beforeEach(async () => {
    await renderCounter();
    await addCounter('Clown');
  });

  it('shows its rate', async () => {
    await pressButton(/^Clown/);
    await pressButton('Add 100 games');
    expect(screen.getByLabelText(/^Clown 1 · 1\/100\.0/)).toBeOnTheScreen();
  });

  it('rejects a duplicate name', async () => {
    await addCounter('Grape');
    expect(screen.getByText('A counter already has this name')).toBeOnTheScreen();
  });

  it('starts uncounted when it reuses the key of a deleted counter', async () => {
    await pressButton(/^Clown/);
    fireEvent(screen.getByLabelText(/^Clown/), 'longPress');
    await pressButton('Delete');
    await addCounter('Bell');
    expect(screen.getByLabelText(/^Bell — · Not counted/)).toBeOnTheScreen();
  });
});
