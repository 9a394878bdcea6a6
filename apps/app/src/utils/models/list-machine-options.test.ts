import models from '@rokuscope/shared/data/models.json';
import { createMachineSelection } from '@/utils/play-sessions/play-session';
import { listMachineOptions } from './list-machine-options';

const juggler = createMachineSelection(models.findLast(({ nameEn }) => nameEn.includes('Juggler')));
const unlisted = { modelId: null, modelName: 'Prototype X', machineKind: 'slot' };

const listSelections = (query) =>
  listMachineOptions(models, [unlisted, juggler], query).map(({ selection }) => selection);

it('starts with the recent machines, catalogued or not', () => {
  expect(listSelections('').slice(0, 2)).toEqual([unlisted, juggler]);
});

it('lists a recent model once', () => {
  expect(listSelections('')).toHaveLength(models.length + 1);
});

it('starts search results with the recent model that matches', () => {
  expect(listSelections('juggler')[0]).toEqual(juggler);
});
