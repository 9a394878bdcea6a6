import { expect } from './fixtures.ts';

const MAP_ANIMATION_MS = 800;

export const SHINJUKU = { latitude: 35.6905, longitude: 139.7007, accuracy: 10 };

/** Chromium rejects every permission that is missing from a grant. */
export function denyLocation(page) {
  return page.context().grantPermissions([]);
}

export async function waitForMap(page) {
  await page.waitForTimeout(MAP_ANIMATION_MS);
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
  return map;
}
