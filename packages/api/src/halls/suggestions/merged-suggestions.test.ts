import { describe, expect, it } from 'vitest';
import { useHallSuggestions } from '../../../test/support/hall-suggestions.ts';
import { createMember } from '../../../test/support/members.ts';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();
const { approveChange, getHall, getQueue, queueChange, sendDecision } = useHallSuggestions(app);

function buildModels(unitsByName) {
  return Object.entries(unitsByName).map(([modelName, units]) => ({ modelId: null, modelName, units }));
}

function buildListChange(unitsByName, overrides) {
  return { kind: 'installedModels', installedModels: buildModels(unitsByName), ...overrides };
}

async function queueAsNewMember(change) {
  return queueChange(change, await createMember(app));
}

async function approveInOrder(...suggestions) {
  for (const suggestion of suggestions) await sendDecision(suggestion, 'approve').expect(204);
}

async function getUnitsByName() {
  return Object.fromEntries(
    (await getHall()).installedModels.map(({ modelName, units }) => [modelName, units]),
  );
}

describe("one member's suggestions", () => {
  it('keep two machines when a third follows', async () => {
    await queueChange(buildListChange({ 甲: 1, 乙: 2 }));
    await queueChange(buildListChange({ 丙: 3 }));
    await approveInOrder(...(await getQueue()).items);
    expect(await getUnitsByName()).toEqual({ 甲: 1, 乙: 2, 丙: 3 });
  });

  it('keep a slot count when a pachinko count follows', async () => {
    await queueChange({ kind: 'machineCounts', slotCount: 300 });
    await queueChange({ kind: 'machineCounts', pachinkoCount: 200 });
    await approveInOrder(...(await getQueue()).items);
    expect(await getHall()).toMatchObject({ slotCount: 300, pachinkoCount: 200 });
  });

  it("do not make a slot count newer than another member's when a pachinko count follows", async () => {
    await queueChange({ kind: 'machineCounts', slotCount: 300 });
    await queueAsNewMember({ kind: 'machineCounts', slotCount: 320 });
    await queueChange({ kind: 'machineCounts', pachinkoCount: 200 });
    await approveInOrder(...(await getQueue()).items);
    expect((await getHall()).slotCount).toBe(320);
  });
});

describe("two members' edits of one list", () => {
  async function queueEdits(firstUnits, secondUnits) {
    await approveChange(buildListChange({ 甲: 1, 乙: 2 }));
    return [
      await queueAsNewMember(buildListChange(firstUnits)),
      await queueAsNewMember(buildListChange(secondUnits)),
    ];
  }

  it('keep both additions when approved at the same time', async () => {
    const suggestions = await queueEdits({ 甲: 1, 乙: 2, 丙: 3 }, { 甲: 1, 乙: 2, 丁: 4 });
    await Promise.all(suggestions.map((suggestion) => approveInOrder(suggestion)));
    expect(await getUnitsByName()).toEqual({ 甲: 1, 乙: 2, 丙: 3, 丁: 4 });
  });

  it('keep a removal and a changed count', async () => {
    const [first, second] = await queueEdits({ 甲: 1 }, { 甲: 5, 乙: 2 });
    await approveInOrder(second, first);
    expect(await getUnitsByName()).toEqual({ 甲: 5 });
  });

  it('keep the later count when it is approved first', async () => {
    const [first, second] = await queueEdits({ 甲: 3, 乙: 2 }, { 甲: 5, 乙: 2 });
    await approveInOrder(second, first);
    expect(await getUnitsByName()).toEqual({ 甲: 5, 乙: 2 });
  });

  it('keep the count of a model that is added again without one', async () => {
    await approveInOrder(...(await queueEdits({ 丙: 3 }, { 丙: null })));
    expect(await getUnitsByName()).toEqual({ 丙: 3 });
  });

  it('show the merged list in the queue', async () => {
    const [first] = await queueEdits({ 甲: 1 }, { 甲: 1, 乙: 2, 丁: 4 });
    await approveInOrder(first);
    expect((await getQueue()).items[0].mergedModels).toEqual(buildModels({ 甲: 1, 丁: 4 }));
  });
});

it('does not remove a model that baseModels lacks', async () => {
  await approveChange(buildListChange({ 甲: 1 }));
  await approveChange(buildListChange({ 乙: 2 }, { baseModels: [] }));
  expect(await getUnitsByName()).toEqual({ 甲: 1, 乙: 2 });
});

describe.each([
  ['older', [0, 1]],
  ['newer', [1, 0]],
])('a newer data table, with the %s suggestion approved first,', (_, approvalOrder) => {
  const PACHINKO = { modelId: 'p-evangelion-15', modelName: 'エヴァ15', units: 20 };

  async function approveWithNewerTable(olderChange) {
    const suggestions = [await queueAsNewMember(olderChange)];
    app.clock.setTime('2027-01-10T12:00:00+09:00');
    suggestions.push(await queueAsNewMember(buildListChange({ 甲: 1 }, { observedOn: '2027-01-10' })));
    await approveInOrder(...approvalOrder.map((index) => suggestions[index]));
  }

  it.each([
    ['table', { observedOn: '2026-12-20' }],
    ['edit', {}],
  ])('excludes a model that only an older %s has', async (_kind, overrides) => {
    await approveWithNewerTable(buildListChange({ 乙: 2 }, overrides));
    expect(await getUnitsByName()).toEqual({ 甲: 1 });
  });

  it('keeps a catalogued pachinko that an older edit adds', async () => {
    await approveWithNewerTable({ kind: 'installedModels', installedModels: [PACHINKO] });
    expect((await getHall()).installedModels).toMatchObject([
      { modelId: PACHINKO.modelId },
      { modelName: '甲' },
    ]);
  });
});

describe('an older observation', () => {
  it('does not remove or recount a model that was added later', async () => {
    await approveChange(buildListChange({ 甲: 1, 乙: 2 }));
    await approveChange(buildListChange({ 乙: 9, 丙: 3 }, { observedOn: '2027-01-07' }));
    expect(await getUnitsByName()).toEqual({ 甲: 1, 乙: 2, 丙: 3 });
  });

  it('does not move the confirmation date back', async () => {
    await approveChange(buildListChange({ 甲: 1 }));
    await approveChange(buildListChange({ 丙: 3 }, { observedOn: '2027-01-07' }));
    expect((await getHall()).confirmationDates).toEqual({ installedModels: '2027-01-08' });
  });

  it('does not replace newer hours', async () => {
    const older = await queueAsNewMember({ kind: 'hours', openTime: '09:00', closeTime: '23:00' });
    await approveChange({ kind: 'hours', openTime: '10:00', closeTime: '23:00' });
    await approveInOrder(older);
    expect((await getHall()).openTime).toBe('10:00');
  });

  it('is marked in the queue', async () => {
    await queueAsNewMember({ kind: 'machineCounts', slotCount: 1 });
    await approveChange({ kind: 'machineCounts', slotCount: 2 });
    expect((await getQueue()).items).toMatchObject([{ isOutdated: true }]);
  });
});
