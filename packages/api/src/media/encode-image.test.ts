import sharp from 'sharp';
import { expect, it } from 'vitest';
import { encodeFullImage, MAX_CONCURRENT_DECODES } from './encode-image.ts';

it('decodes a bounded number of images at a time', async () => {
  const input = await sharp({ create: { width: 2000, height: 2000, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const runningCounts = [];
  const timer = setInterval(() => runningCounts.push(sharp.counters().process), 1);

  await Promise.all(Array.from({ length: 8 }, () => encodeFullImage(input)));

  clearInterval(timer);
  expect(Math.max(...runningCounts)).toBeLessThanOrEqual(MAX_CONCURRENT_DECODES);
});
