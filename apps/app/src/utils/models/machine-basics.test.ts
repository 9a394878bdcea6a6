import models from '@rokuscope/shared/data/models.json';
import { getBasicsTopics, getPlaySteps } from './machine-basics';

it.each([
  ['my-juggler-v', ['bonus', 'settings']],
  ['shin-hanabi', ['bonus', 'replayTime', 'settings']],
  ['tokyo-ghoul', ['smart', 'assistTime', 'settings', 'firstHits']],
  ['disc-up-ultraremix', ['smart', 'assistTime', 'settings']],
  ['p-oumi-monogatari-5', ['kakuhen', 'spinRate']],
])('selects the topics of %s', (modelId, expected) => {
  expect(getBasicsTopics(models.find(({ id }) => id === modelId))).toEqual(expected);
});

it.each([
  ['my-juggler-v', 'slotRent'],
  ['tokyo-ghoul', 'smartRent'],
  ['smart-hanabi', 'smartRent'],
  ['e-tokyo-ghoul', 'smartRent'],
])('starts the steps of %s with %s', (modelId, expected) => {
  expect(getPlaySteps(models.find(({ id }) => id === modelId))[0]).toBe(expected);
});

it('has a type-specific topic for every catalogued model', () => {
  const genericModels = models.filter((model) =>
    ['settings', 'spinRate'].includes(getBasicsTopics(model)[0]),
  );
  expect(genericModels).toEqual([]);
});
