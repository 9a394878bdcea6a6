import { fireEvent, screen, within } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { advanceTime, pressButton } from '../../interactions';
import { renderSession } from '../../render-session';

async function openHints(overrides) {
  await renderSession({ modelId: 'king-hanahana', games: 5000, big: 20, reg: 15, ...overrides });
  await pressButton('Hints', 'tab');
}

function getGroup(groupId) {
  return screen.getByTestId(`hint-group-${groupId}`);
}

/** Presses without a delay between the presses. */
async function pressInGroup(groupId, label, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1)
    fireEvent.press(within(getGroup(groupId)).getByLabelText(label));
  await advanceTime();
}

function getSession() {
  return playSessionCollection.listLoaded()[0];
}

it('tallies every tap', async () => {
  await openHints();
  await pressInGroup('side-lamp', /^Red/, 3);
  expect(getSession().hintCounts).toEqual({ 'side-lamp': { red: 3 } });
});

it('updates the estimate from a group with rates', async () => {
  await openHints({ hintCounts: { 'side-lamp': { yellow: 6, blue: 2, green: 1 } } });
  await pressInGroup('side-lamp', /^Red/, 6);
  expect(screen.getByTestId('estimate-card')).toHaveTextContent(/33%.*Moderate evidence/);
});

it('removes a hint from hintCounts when its count returns to 0', async () => {
  await openHints();
  await pressInGroup('side-lamp', /^Red/, 2);
  await pressInGroup('side-lamp', 'Subtract one from Red', 2);
  expect(getSession().hintCounts).toEqual({});
});

it("reverts a tally with the footer's undo", async () => {
  await openHints();
  await pressInGroup('side-lamp', /^Red/, 2);
  await pressButton('Undo');
  expect(getSession().hintCounts).toEqual({ 'side-lamp': { red: 1 } });
});

it.each([
  ['side-lamp', /In the estimate.*Tally every outcome/],
  ['reg-end-lamp', /Confirmations only/],
])('says how %s enters the estimate', async (groupId, expected) => {
  await openHints();
  expect(getGroup(groupId)).toHaveTextContent(expected);
});

it('accepts a confirmation on a model without hints', async () => {
  await openHints({ modelId: 'my-juggler-v' });
  await pressButton(/Add a hint that is not listed/);
  await pressButton(/even/i);
  expect(screen.getByTestId('confirmation-banner')).toHaveTextContent(/even/i);
});

it('removes a confirmation', async () => {
  await openHints({
    modelId: 'my-juggler-v',
    confirmations: [
      [2, 4, 6],
      [5, 6],
    ],
  });
  await pressButton(/^Remove.*even/i);
  expect(getSession().confirmations).toEqual([[5, 6]]);
});

it('offers a strong suggestion as a confirmation', async () => {
  await openHints({
    modelId: 'smart-hokuto-no-ken',
    games: 0,
    big: 0,
    reg: 0,
    hintCounts: { 'bonus-end-voice': { kenshirou: 1 } },
  });
  await pressButton(/^Count as/, 'checkbox');
  expect(getSession().confirmations).toEqual([[4, 5, 6]]);
});

it('names the other hint on a contradicted tile', async () => {
  await openHints({ confirmations: [[1, 3, 5]] });
  await pressInGroup('reg-end-lamp', /^Rainbow/);
  expect(getGroup('reg-end-lamp')).toHaveTextContent(/Contradicts: Entered by you/);
});
