import { expect } from './fixtures.ts';

const MAP_ANIMATION_MS = 800;

export const SHINJUKU = { latitude: 35.6905, longitude: 139.7007, accuracy: 10 };

/** Without an answer, Chromium would leave its permission prompt open. */
export async function denyLocation(page) {
  const devTools = await page.context().newCDPSession(page);
  const { targetInfo } = await devTools.send('Target.getTargetInfo');
  await devTools.send('Browser.setPermission', { permission: { name: 'geolocation' }, setting: 'denied', browserContextId: targetInfo.browserContextId });
}

export async function waitForMap(page) {
  await page.waitForTimeout(MAP_ANIMATION_MS);
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
  return map;
}
