import { describe, expect, it } from 'vitest';
import { checkIn, movePositionNorth } from '../../../test/support/cards.ts';
import { useCommandService } from '../../../test/support/command-service.ts';
import { useHallSuggestions } from '../../../test/support/hall-suggestions.ts';
import { createHall } from '../../../test/support/halls.ts';
import { useFeedApp } from '../../../test/support/posts.ts';
import { CatalogImportModule } from '../../catalog-import/catalog-import.module.ts';
import { CatalogImportService } from '../../catalog-import/catalog-import.service.ts';

const app = useFeedApp();
const getImportService = useCommandService(app, CatalogImportModule, CatalogImportService);
const context = useHallSuggestions(app);
const { approveChange, getHall, queueChange, sendChange, sendDecision } = context;

const HOURS = { kind: 'hours', openTime: '10:00', closeTime: '22:45' };
const CLOSURE = { kind: 'closure', isClosed: true };
const UNCATALOGUED_MODEL = { modelId: null, modelName: 'テスト機', units: 2 };
const MODELS = { kind: 'installedModels', installedModels: [UNCATALOGUED_MODEL] };

function buildNewHall(name, overrides) {
  return {
    kind: 'newHall',
    name,
    prefecture: '東京都',
    address: '東京都港区1-2',
    lat: 35.658,
    lng: 139.751,
    accuracyM: 10,
    ...overrides,
  };
}

async function listItems(path, query) {
  return (await app.http.get(path).query(query).expect(200)).body.items;
}

describe('approval', () => {
  it('publishes hours, confirmed on the day that they were sent', async () => {
    const suggestion = await queueChange(HOURS);
    app.clock.setTime('2027-01-12T12:00:00+09:00');
    await sendDecision(suggestion, 'approve');
    expect(await getHall()).toMatchObject({
      openTime: '10:00',
      closeTime: '22:45',
      confirmationDates: { hours: '2027-01-08' },
    });
  });

  it('keeps the machine count that a suggestion omits', async () => {
    await approveChange({ kind: 'machineCounts', slotCount: 300 });
    await approveChange({ kind: 'machineCounts', pachinkoCount: 0 });
    expect(await getHall()).toMatchObject({ slotCount: 300, pachinkoCount: 0 });
  });

  it('replaces the installed models, linking the names that the catalogue has', async () => {
    await approveChange(MODELS);
    await approveChange({
      ...MODELS,
      installedModels: [{ modelId: null, modelName: 'ﾏｲｼﾞｬｸﾞﾗｰV', units: 8 }],
    });
    expect((await getHall()).installedModels).toEqual([
      { modelId: 'my-juggler-v', modelName: 'マイジャグラーV', units: 8 },
    ]);
  });

  it('dates installed models by observedOn', async () => {
    await approveChange({ ...MODELS, observedOn: '2026-12-20' });
    expect((await getHall()).confirmationDates).toEqual({ installedModels: '2026-12-20' });
  });

  it('lets a check-in succeed at the corrected position', async () => {
    const position = movePositionNorth(context.hall, 400);
    await checkIn(app, context.member, context.hall, position).expect(422);
    await approveChange({ kind: 'position', ...position, accuracyM: 10 });
    expect((await checkIn(app, context.member, context.hall, position)).status).toBe(201);
  });

  it('marks a corrected position as exact', async () => {
    const hall = await createHall(app, { isLocationApproximate: true });
    await approveChange({ kind: 'position', hallId: hall.id, lat: 35.659, lng: 139.751, accuracyM: 10 });
    expect(await getHall(hall.id)).toMatchObject({ lat: 35.659, isLocationApproximate: false });
  });
});

describe('a new hall', () => {
  it('is found by search only after approval', async () => {
    const suggestion = await queueChange(buildNewHall('ミケイサイ会館'));
    expect(await listItems('/halls', { q: 'みけいさい' })).toEqual([]);

    await sendDecision(suggestion, 'approve');
    expect(await listItems('/halls', { q: 'みけいさい' })).toMatchObject([
      { name: 'ミケイサイ会館', lat: 35.658 },
    ]);
  });

  it('has an approximate position when accuracyM is null', async () => {
    await approveChange(buildNewHall('エキマエ会館', { accuracyM: null }));
    expect(await listItems('/halls', { q: 'エキマエ会館' })).toMatchObject([{ isLocationApproximate: true }]);
  });

  it('gets hall_already_listed when it is already listed', async () => {
    const { name, lat, lng } = context.hall;
    expect((await sendChange(buildNewHall(name, { lat, lng }))).body.code).toBe('hall_already_listed');
  });

  it('is not added twice by two suggestions', async () => {
    const duplicate = await queueChange(buildNewHall('ニジュウ会館'));
    await approveChange(buildNewHall('にじゅう会館'));
    expect((await sendDecision(duplicate, 'approve')).body.code).toBe('hall_already_listed');
  });

  it('is added once by two simultaneous approvals', async () => {
    const suggestions = [
      await queueChange(buildNewHall('ドウジ会館')),
      await queueChange(buildNewHall('ドウジ会館')),
    ];
    await Promise.all(suggestions.map((suggestion) => sendDecision(suggestion, 'approve')));
    expect(await listItems('/halls', { q: 'ドウジ会館' })).toHaveLength(1);
  });
});

it('returns an unconfirmed hall to the nearby list once a member has confirmed it', async () => {
  const position = { lat: 22, lng: 150 };
  const { id: hallId } = await createHall(app, { ...position, isUnconfirmed: true });
  expect((await listItems('/halls/nearby', position))[0].id).not.toBe(hallId);
  await approveChange({ kind: 'closure', hallId, isClosed: false });
  expect((await listItems('/halls/nearby', position))[0].id).toBe(hallId);
});

describe('a closed hall', () => {
  it.each([
    ['/halls', { q: 'テストホール' }],
    ['/halls/nearby', { lat: 35.6812, lng: 139.7671 }],
  ])('is omitted from %s', async (path, query) => {
    const expectedHall = expect.objectContaining({ id: context.hall.id });
    expect(await listItems(path, query)).toContainEqual(expectedHall);
    await approveChange(CLOSURE);
    expect(await listItems(path, query)).not.toContainEqual(expectedHall);
  });

  it('keeps its posts', async () => {
    const post = await app.createPost({ hallId: context.hall.id });
    await approveChange(CLOSURE);
    expect(await listItems('/posts', { hall: context.hall.id })).toMatchObject([{ id: post.id }]);
  });

  it('returns hall_closed for a suggestion', async () => {
    await approveChange(CLOSURE);
    expect((await sendChange(HOURS)).body.code).toBe('hall_closed');
  });

  it('can be reopened', async () => {
    await approveChange(CLOSURE);
    await approveChange({ ...CLOSURE, isClosed: false });
    expect((await getHall()).isClosed).toBe(false);
  });
});

describe('a later import', () => {
  function importHall() {
    const text = `id,name,address,lat,lng,open_time,close_time,slot_count,pachinko_count
${context.hall.id},取込ホール,東京都港区,35.1,139.1,9:00,23:00,111,222`;
    return getImportService().importHallFiles({ halls: { name: 'halls.csv', text } });
  }

  it.each([
    [HOURS, { openTime: '10:00', closeTime: '22:45', lat: 35.1 }],
    [
      { kind: 'machineCounts', slotCount: 300 },
      { slotCount: 300, pachinkoCount: 222 },
    ],
    [
      { kind: 'position', lat: 35.68, lng: 139.76, accuracyM: 10 },
      { lat: 35.68, lng: 139.76, openTime: '09:00' },
    ],
    [CLOSURE, { isClosed: true, slotCount: 111 }],
  ])('keeps the approved $kind and updates the rest', async (change, expected) => {
    await approveChange(change);
    await importHall();
    expect(await getHall()).toMatchObject(expected);
  });

  it('keeps approved installed models and reports it', async () => {
    await approveChange(MODELS);
    const installedModels = { name: 'models.csv', text: `hall_id,model\n${context.hall.id},my-juggler-v` };

    const report = await getImportService().importHallFiles({ installedModels });

    expect((await getHall()).installedModels).toEqual([UNCATALOGUED_MODEL]);
    expect(report).toContain(`models.csv: hall (${context.hall.id}) keeps its approved list`);
  });
});
