import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp({ AI_CALLER_MINUTE_LIMIT: '1' });
const OUTPUT = { areReelsLegible: true, judgement: 'yes', reason: 'Bonus symbols form a line.' };
const JPEG = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'red' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
  .jpeg()
  .toBuffer();

function postPhoto(overrides) {
  return app.http
    .post('/ai/photo')
    .send({ modelId: 'my-juggler-v', photo: JPEG.toString('base64'), lang: 'en', ...overrides });
}

function readSentImageMetadata() {
  return sharp(Buffer.from(app.llm.getLastPrompt().imageUrl.split(',')[1], 'base64')).metadata();
}

describe('POST /ai/photo', () => {
  beforeEach(() => app.llm.setOutput(OUTPUT));

  it.each(['yes', 'no', 'unsure'])('returns judgement %s with its reason to a guest', async (judgement) => {
    app.llm.setOutput({ ...OUTPUT, judgement });
    expect((await postPhoto()).body).toEqual({ judgement, reason: OUTPUT.reason });
  });

  it('returns unsure when the reels are illegible, whatever the LLM judged', async () => {
    app.llm.setOutput({ ...OUTPUT, areReelsLegible: false });
    expect((await postPhoto()).body.judgement).toBe('unsure');
  });

  it('sends the model and the language', async () => {
    await postPhoto({ lang: 'es' });
    expect(app.llm.getLastPrompt()).toMatchObject({
      input: { model: { name: 'マイジャグラーV' } },
      instructions: expect.stringContaining('Write in Spanish'),
    });
  });

  it('sends the photo as JPEG', async () => {
    await postPhoto({ photo: (await sharp(JPEG).png().toBuffer()).toString('base64') });
    expect(await readSentImageMetadata()).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  it('removes EXIF data before sending', async () => {
    await postPhoto();
    expect((await readSentImageMetadata()).exif).toBeUndefined();
  });

  it('stores no file', async () => {
    await postPhoto().expect(200);
    expect(await readdir(app.config.MEDIA_DIRECTORY)).toEqual([]);
  });

  it.each([
    ['text that is not an image', { photo: 'これは写真ではない' }, 'unsupported_image'],
    ['a truncated JPEG', { photo: JPEG.subarray(0, -200).toString('base64') }, 'unsupported_image'],
    ['an oversized body', { photo: 'A'.repeat(4 * 1024 * 1024) }, 'payload_too_large'],
    ['an unknown model', { modelId: 'unknown' }, 'not_found'],
    ['a pachinko model', { modelId: 'p-evangelion-15' }, 'validation_failed'],
  ])('rejects %s without calling the LLM', async (_, overrides, code) => {
    expect((await postPhoto(overrides)).body.code).toBe(code);
    expect(app.llm.requests).toEqual([]);
  });

  it('applies the AI limits before decoding', async () => {
    await postPhoto();
    expect((await postPhoto({ photo: 'AAAA' })).body.code).toBe('rate_limited');
  });

  it('returns 422 ai_refused when the LLM refuses', async () => {
    app.llm.setChoice({ content: null, refusal: 'No.' });
    expect(await postPhoto()).toMatchObject({ status: 422, body: { code: 'ai_refused' } });
  });

  it('returns 502 ai_unavailable for an unknown judgement', async () => {
    app.llm.setOutput({ ...OUTPUT, judgement: 'probably' });
    expect(await postPhoto()).toMatchObject({ status: 502, body: { code: 'ai_unavailable' } });
  });
});
