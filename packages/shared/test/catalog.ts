import catalog from '../data/models.json' with { type: 'json' };

export const models = catalog;
export const slotModels = catalog.filter((model) => model.kind === 'slot');

export function getModel(id) {
  return catalog.find((model) => model.id === id);
}
