import { estimateSettings } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { getCounterComment } from './describe-evidence';

it.each([
  ['my-juggler-v', { big: 12, reg: 10 }, 'reg', 'estimate.nearSetting'],
  ['my-juggler-v', { big: 12, reg: 10 }, 'big', undefined],
  ['my-juggler-v', { big: 12, reg: 100 }, 'reg', 'estimate.checkCount'],
  ['my-juggler-v', { big: 12, koyaku: { grape: 1 } }, 'grape', 'estimate.leftOut'],
  ['king-pulsar', { big: 20 }, 'firstHit', 'estimate.forReference'],
  ['tokyo-ghoul', { big: 9, koyaku: { chanceZone: 12 } }, 'chanceZone', 'estimate.forReference'],
])('on %s with %j in 3,000 games, gives %s the comment %s', (modelId, counts, key, expected) => {
  const model = models.find(({ id }) => id === modelId);
  const { evidence } = estimateSettings(model, { games: 3000, reg: 0, koyaku: {}, ...counts });
  const counterEvidence = evidence.find(({ counterKey }) => counterKey === key);
  expect(getCounterComment((messageKey) => messageKey, model, counterEvidence)).toBe(expected);
});
