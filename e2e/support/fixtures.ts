import { test as base, expect } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../apps/app/src/constants/double-tap.ts';
import * as catalogs from '../../apps/app/src/i18n/messages/index.ts';
import { createStorageEntries } from '../../apps/app/test/storage-entries.ts';
import { API_URL } from './environment.ts';
import { emulateFontScale } from './font-scale.ts';
import { findLayoutFaults } from './layout-faults.ts';
import { createMember } from './members.ts';

const TRANSITION_DURATION_MS = 400;
const LAYOUT_TIMEOUT_MS = 3000;
const DEVICE_ID = '00000000-0000-4000-8000-000000000001';

export { expect };

export const test = base.extend({
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  /** Points the preview at the test API, and fails the test on an uncaught exception. */
  page: async ({ page, context, safeArea, fontScale }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await context.addInitScript((apiUrl) => (globalThis.previewApiUrl = apiUrl), API_URL);
    await emulateFontScale(context, fontScale);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
    await use(page);
    expect(pageErrors).toEqual([]);
  },

  /** Returns the app's text for a message key in the project's locale. */
  t: async ({ locale }, use) => {
    await use((messageKey, values = {}) => {
      const [feature, key] = messageKey.split(/\.(.+)/);
      const message = catalogs[feature][key][locale];
      const text = message[values.count === 1 ? 'one' : 'other'] ?? message;
      return text.replace(/{{(\w+)}}/g, (_, name) =>
        name === 'count' ? values.count?.toLocaleString('en-US') : values[name],
      );
    });
  },

  /** Taps the topmost button whose accessible name contains the text of a message key. */
  tapButton: async ({ page, t }, use) => {
    const tapTimes = new Map();
    await use(async (messageKey, values) => {
      const name = t(messageKey, values);
      // The app ignores the second tap of a double tap.
      if (Date.now() - tapTimes.get(name) < 2 * DOUBLE_TAP_INTERVAL_MS)
        await page.waitForTimeout(2 * DOUBLE_TAP_INTERVAL_MS);
      await page.getByRole('button', { name }).last().click();
      tapTimes.set(name, Date.now());
    });
  },

  /** Replaces stored records (see createStorageEntries) before the app starts; then opens `path` as an onboarded guest. */
  openApp: async ({ page, locale }, use) => {
    await use(async (path = '/', recordsByPrefix = {}) => {
      const device = {
        id: DEVICE_ID,
        onboarded: true,
        startTab: 'estimate',
        uiLanguage: locale,
        trackingAllowed: false,
      };
      const entries = createStorageEntries({
        'device/preferences': device,
        'device/ai-consent': { providerName: 'Sample AI' },
        ...recordsByPrefix,
      });
      await page.goto('/metadata.json');
      await page.evaluate(
        ({ items, storeKeys }) => {
          for (const key of Object.keys(localStorage)) {
            if (storeKeys.includes(key.split('#')[0])) localStorage.removeItem(key);
          }
          for (const [key, value] of items) localStorage.setItem(key, value);
        },
        { items: entries, storeKeys: Object.keys(recordsByPrefix) },
      );
      await page.goto(path);
      await page.evaluate(() => document.fonts.ready);
    });
  },

  /** Creates a member (see createMember) and stores the credentials, so that the next openApp starts signed in. */
  signIn: async ({ page, request }, use) => {
    await use(async (options) => {
      const member = await createMember(request, options);
      await page.goto('/metadata.json');
      await page.evaluate(({ user, token }) => {
        localStorage.removeItem('query-cache');
        localStorage.setItem('device/account', JSON.stringify({ version: 1, data: user }));
        localStorage.setItem('preview-secure/auth-token', token);
      }, member);
      return member;
    });
  },

  /** Saves output/<project>/<name>.png, and fails the test on a layout fault. */
  captureScreen: async ({ page, locale }, use, { project }) => {
    const outputDirectory = `output/${project.name.replace('screenshots-', '')}`;
    const messages = Object.values(catalogs).flatMap((catalog) =>
      Object.values(catalog).map((message) => message[locale]),
    );
    await use(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      // Polls, because a sheet can still be animating on a slow machine.
      await expect
        .configure({ soft: true, timeout: LAYOUT_TIMEOUT_MS })
        .poll(() => page.evaluate(findLayoutFaults, messages), `layout of ${name}`)
        .toEqual([]);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
    });
  },
});
