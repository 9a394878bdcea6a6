import { createPrivateHall, isPrivateHallId, removeDuplicateHalls } from './hall-reference';

it('gives spellings of one name the same id', () => {
  expect(createPrivateHall('ｴｷﾏｴ ホール').id).toBe(createPrivateHall('えきまえホール').id);
});

it('gives different names different ids', () => {
  expect(createPrivateHall('駅前1号店').id).not.toBe(createPrivateHall('駅前2号店').id);
});

it('distinguishes private ids from listed ones', () => {
  expect([createPrivateHall('駅前').id, 'hall_286349d353'].map(isPrivateHallId)).toEqual([true, false]);
});

it('keeps the first name of a hall that is listed twice', () => {
  const [renamedHall, otherHall] = [
    { id: 'a', name: 'New name' },
    { id: 'b', name: 'Other' },
  ];
  expect(removeDuplicateHalls([renamedHall, otherHall, { id: 'a', name: 'Old name' }])).toEqual([
    renamedHall,
    otherHall,
  ]);
});
