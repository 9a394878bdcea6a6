import { fireEvent, screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { applyInputs, tapCounter } from '../../counting';
import { pressButton, typeNumber } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderSession } from '../../render-session';

it('ends a session from its menu', async () => {
  await renderSession({ investment: 9000 });
  await pressButton('Menu');
  await pressButton('End session');
  await typeNumber('Medals in hand', '1190');
  await pressButton('Exchange');
  expect(screen.getByText('+¥14,800')).toBeOnTheScreen();
});

it("opens the model's page from a session's menu", async () => {
  await renderSession();
  await pressButton('Menu');
  await pressButton('Machine details');
  expect(screen.getByRole('button', { name: /^Explain/ })).toBeOnTheScreen();
});

it('asks for an outdated game count when a session is ended from its menu', async () => {
  await renderSession({ games: 1000, big: 4, reg: 3 });
  for (const name of [/^BIG/, 'Menu', 'End session']) await pressButton(name);
  await typeNumber('Total games', '1400');
  await pressButton('Next');
  await pressButton('Exchange');
  expect(playSessionCollection.listLoaded()).toMatchObject([{ status: 'ended', games: 1400, big: 5 }]);
});

it('keeps the end time of an overnight session whose game count is confirmed', async () => {
  const updatedAt = '2027-01-21T09:00:00.000Z';
  const session = buildPlaySession({ startedAt: '2027-01-21T01:00:00.000Z', updatedAt, games: 1000 });
  await renderSession(applyInputs(session, tapCounter('grape')));
  for (const name of ['End', 'Next', 'Exchange']) await pressButton(name);
  expect(playSessionCollection.listLoaded()).toMatchObject([{ endedAt: updatedAt }]);
});

it('resumes an ended session', async () => {
  await renderSession({ status: 'ended' });
  await pressButton('Resume');
  expect(screen.getByLabelText(/^BIG/)).toBeEnabled();
});

it('deletes a session after confirmation', async () => {
  await renderSession();
  await pressButton('Menu');
  await pressButton('Delete session');
  await pressButton('Delete');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

describe("changing a stored session's machine", () => {
  async function changeMachine(name) {
    await renderSession({ games: 3000, big: 12, reg: 10, koyaku: { grape: 500 } });
    for (const buttonName of ['Menu', 'Edit session details', 'Change']) await pressButton(buttonName);
    fireEvent.changeText(screen.getByRole('searchbox'), name);
    await pressButton(new RegExp(`^${name}`));
  }

  it('keeps the counts that the new machine has', async () => {
    await changeMachine('Funky Juggler');
    await pressButton('Save');
    expect(playSessionCollection.listLoaded()).toMatchObject([
      { modelId: 'funky-juggler-2', reg: 10, koyaku: { grape: 500 } },
    ]);
  });

  it('warns when the new machine lacks a counted koyaku', async () => {
    await changeMachine('King Hanahana');
    expect(screen.getByText(/Saving removes the counts/)).toBeOnTheScreen();
  });

  it('removes the koyaku that the new machine lacks', async () => {
    await changeMachine('King Hanahana');
    await pressButton('Save');
    expect(playSessionCollection.listLoaded()[0].koyaku).toEqual({});
  });
});

it('asks which totals apply when start counts are added after play', async () => {
  await renderSession({ games: 3000, big: 12, reg: 10 });
  await pressButton('Menu');
  await pressButton('Edit session details');
  await typeNumber('Total games', '500');
  await pressButton('Save');
  await pressButton(/3,500G/, 'radio');
  expect(screen.getByText('3,500')).toBeOnTheScreen();
});
