import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { models, slotModels } from '../../test/catalog.ts';

const hintGroups = slotModels.flatMap(({ id, settings, hintGroups: groups }) =>
  groups.map((group) => ({ ...group, path: `${id}/${group.id}`, settings })),
);

it('has unique model ids', () => {
  expect(new Set(models.map(({ id }) => id)).size).toBe(models.length);
});

it('lists a source for every model', () => {
  const sources = readFileSync(new URL('../../data/model-sources.csv', import.meta.url), 'utf8');
  expect(models.map(({ id }) => id).filter((id) => !sources.includes(`\n${id},`))).toEqual([]);
});

it("has hint rates that sum to 1 at each of the model's settings", () => {
  for (const { path, options, settings } of hintGroups.filter(({ hasRates }) => hasRates)) {
    const sums = settings.map((_, index) =>
      options.reduce((sum, { probabilities }) => sum + probabilities[index], 0),
    );
    expect({ path, sums }).toEqual({ path, sums: settings.map(() => expect.closeTo(1, 4)) });
  }
});

it("has confirmations that name only the model's settings", () => {
  const invalidGroups = hintGroups.filter(({ options, settings }) =>
    options.some(({ allowedSettings = [] }) =>
      allowedSettings.some((setting) => !settings.includes(setting)),
    ),
  );
  expect(invalidGroups.map(({ path }) => path)).toEqual([]);
});
