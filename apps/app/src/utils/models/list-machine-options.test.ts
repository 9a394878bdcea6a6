import models from '@rokuscope/shared/data/models.json';
import { createMachineSelection } from '@/utils/play-sessions/play-session';
import { NO_MODEL_FILTER } from './filter-models';
import { listMachineOptions } from './list-machine-options';

const juggler = createMachineSelection(models.findLast(({ nameEn }) => nameEn.includes('Juggler')));
const unlisted = { modelId: null, modelName: 'Prototype X', machineKind: 'slot' };

const listSelections = (query, category = null) =>
  listMachineOptions(models, [unlisted, juggler], { ...NO_MODEL_FILTER, query, category }).map(
    ({ selection }) => selection,
  );

it('starts with the recent machines, catalogued or not', () => {
  expect(listSelections('').slice(0, 2)).toEqual([unlisted, juggler]);
});

it('continues with the most installed models', () => {
  const modelIds = listSelections('').map(({ modelId }) => modelId);
  expect(modelIds.slice(2, 4)).toEqual(['my-juggler-vi', 'tokyo-ghoul']);
});

it('omits recent machines outside the category', () => {
  expect(listSelections('', 'smartAt')[0].modelId).toBe('tokyo-ghoul');
});

it('lists a recent model once', () => {
  expect(listSelections('')).toHaveLength(models.length + 1);
});

it('starts search results with the recent model that matches', () => {
  expect(listSelections('juggler')[0]).toEqual(juggler);
});
