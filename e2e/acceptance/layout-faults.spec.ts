import { expect, test } from '@playwright/test';
import { findLayoutFaults } from '../support/layout-faults.ts';

const ELLIPSIS_STYLE = 'width: 30px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

for (const [name, html, expected] of [
  [
    'a truncated message',
    `<p dir="auto" style="${ELLIPSIS_STYLE}">Save image</p>`,
    ['truncated: Save image'],
  ],
  ['nothing for a truncated name', `<p dir="auto" style="${ELLIPSIS_STYLE}">My Juggler V</p>`, []],
  ['text that leaves its box', '<p dir="auto" style="height: 8px">Share</p>', ['overflow: Share']],
  [
    'a split word',
    '<p dir="auto" style="width: 30px; overflow-wrap: anywhere">Compartir</p>',
    ['split word: Compartir'],
  ],
  [
    'overlapping text',
    '<div dir="auto">BIG</div><div dir="auto" style="margin-top: -1lh">REG</div>',
    ['overlap: BIG / REG'],
  ],
  ['a small touch target', '<button style="width: 44px; height: 30px">OK</button>', ['target 44x30: OK']],
]) {
  test(`the screenshots' layout check reports ${name}`, async ({ page }) => {
    await page.setContent(html);
    expect(await page.evaluate(findLayoutFaults, ['Save image'])).toEqual(expected);
  });
}
