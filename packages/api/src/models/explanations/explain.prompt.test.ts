import models from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { expect, it } from 'vitest';
import { createExplainPrompt } from './explain.prompt.ts';

const MAX_INPUT_LENGTH = 2500;

function createInput(modelId) {
  return createExplainPrompt(
    models.find(({ id }) => id === modelId),
    'en',
  ).input;
}

it('includes the ceilings', () => {
  expect(createInput('monkey-turn-v').slot.ceilings[0]).toMatchObject({
    limit: 795,
    resetLimit: 495,
    reward: 'at',
  });
});

it('includes the play tips', () => {
  expect(createInput('monkey-turn-v').slot.playTips).toMatchObject({ stopOrder: 'leftFirst' });
});

it('includes the confirmations of a hint', () => {
  const confirmations = createInput('smart-hokuto-no-ken').slot.hints.map((hint) => hint.confirmations);
  expect(confirmations).toContainEqual(expect.objectContaining({ 金: [4, 5, 6] }));
});

it('includes the border of a pachinko machine', () => {
  expect(createInput('e-hokuto-no-ken-11').pachinko.borderSpinsPer1000Yen).toBe(17.4);
});

it(`keeps every model's input under ${MAX_INPUT_LENGTH} characters`, () => {
  const lengths = models.map(({ id }) => JSON.stringify(createInput(id)).length);
  expect(Math.max(...lengths)).toBeLessThan(MAX_INPUT_LENGTH);
});
