import { expect, it } from 'vitest';
import { getModel, models } from '../../test/catalog.ts';
import { removeUnknownItems } from './remove-unknown-items.ts';

const monkeyTurn = getModel('monkey-turn-v');

function changeFirstItem([first, ...others], changes) {
  return [{ ...first, ...changes }, ...others];
}

it('keeps the whole bundled catalogue', () => {
  expect(removeUnknownItems(models)).toEqual(models);
});

it.each(['kind', 'gameBasis'])('removes only the model with an unknown %s', (field) => {
  expect(removeUnknownItems([{ ...models[0], [field]: 'new' }, monkeyTurn])).toEqual([monkeyTurn]);
});

it.each([
  ['ceilings', 'countUnit'],
  ['ceilings', 'event'],
  ['ceilings', 'reward'],
  ['hintGroups', 'kind'],
])('removes only the item of %s with an unknown %s', (list, field) => {
  const model = { ...monkeyTurn, [list]: changeFirstItem(monkeyTurn[list], { [field]: 'new' }) };
  expect(removeUnknownItems([model])).toEqual([{ ...monkeyTurn, [list]: monkeyTurn[list].slice(1) }]);
});

it('removes a counter with an unknown role and its subsets', () => {
  const juggler = getModel('my-juggler-v');
  const counters = juggler.counters.map((counter) =>
    counter.key === 'reg' ? { ...counter, role: 'new' } : counter,
  );
  const [model] = removeUnknownItems([{ ...juggler, counters }]);
  expect(model.counters.map(({ key }) => key)).toEqual(['big', 'grape', 'cherry']);
});

it("removes an option with an unknown meaning and its group's rates", () => {
  const hanahana = getModel('king-hanahana');
  const [group] = hanahana.hintGroups;
  const hintGroups = [{ ...group, options: changeFirstItem(group.options, { meaning: 'new' }) }];
  expect(removeUnknownItems([{ ...hanahana, hintGroups }])[0].hintGroups).toMatchObject([
    { hasRates: false, options: group.options.slice(1).map(({ id }) => ({ id, probabilities: undefined })) },
  ]);
});

it('removes play tips with an unknown symbol', () => {
  const [model] = removeUnknownItems([{ ...monkeyTurn, playTips: { aimSymbol: 'new' } }]);
  expect(model).toEqual({ ...monkeyTurn, playTips: undefined });
});
