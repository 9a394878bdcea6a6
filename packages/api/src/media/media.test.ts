import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@rokuscope/shared';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createImage, useFeedApp } from '../../test/support/posts.ts';
import { MediaService } from './media.service.ts';

const app = useFeedApp();

async function readMetadata(url) {
  return sharp(
    (await app.http.get(url).set(app.author.headers).expect('Content-Type', 'image/jpeg')).body,
  ).metadata();
}

describe('POST /media', () => {
  it('re-encodes a PNG as a JPEG and a thumbnail', async () => {
    const { body } = await app.sendFile(await createImage(3200, 1600).png().toBuffer());
    expect([await readMetadata(body.url), await readMetadata(`${body.url}/thumbnail`)]).toMatchObject([
      { format: 'jpeg', width: 1600, height: 800 },
      { format: 'jpeg', width: 720, height: 360 },
    ]);
  });

  it('removes EXIF and GPS data', async () => {
    const input = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body } = await app.sendFile(input);
    expect((await sharp(input).metadata()).exif).toBeDefined();
    expect((await readMetadata(body.url)).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    const { body } = await app.sendFile(
      await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    expect(await readMetadata(body.url)).toMatchObject({ width: 20, height: 40 });
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000)],
  ])('refuses %s named photo.jpg', async (_, createFile) => {
    expect((await app.sendFile(await createFile())).body.code).toBe('unsupported_image');
  });

  it('refuses more than 5 MiB', async () => {
    expect((await app.sendFile(Buffer.alloc(5 * 1024 * 1024 + 1))).body.code).toBe('payload_too_large');
  });

  it('refuses more than 25 million pixels', async () => {
    expect((await app.sendFile(await createImage(5001, 5000).jpeg().toBuffer())).body.code).toBe(
      'payload_too_large',
    );
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=a', '--a--'],
    [
      'multipart/form-data; boundary=a',
      '--a\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ntruncated',
    ],
  ])('returns 400 for a body without a complete file (case %#)', async (contentType, body) => {
    expect((await app.http.post('/media').set(app.author.headers).type(contentType).send(body)).status).toBe(
      400,
    );
  });
});

describe('an upload', () => {
  it('is readable by others only after it is posted', async () => {
    const url = await app.uploadPhoto();
    expect((await app.http.get(url)).status).toBe(404);
    await app.createPost({ photos: [url] });
    expect((await app.http.get(url)).status).toBe(200);
  });

  it('cannot be posted by another member', async () => {
    expect((await app.sendPost({ photos: [await app.uploadPhoto(app.reader)] })).body.code).toBe(
      'photo_unavailable',
    );
  });

  it('cannot be used in a second post', async () => {
    const photos = [await app.uploadPhoto()];
    await app.createPost({ photos });
    expect((await app.sendPost({ photos })).body.code).toBe('photo_unavailable');
  });

  it('is removed with its post', async () => {
    const { id, photos } = await app.createPost({ photos: [await app.uploadPhoto()] });
    await app.http.delete(`/posts/${id}`).set(app.author.headers);
    expect(await app.listMediaFiles(photos[0])).toEqual([]);
  });

  it("is removed with its owner's account", async () => {
    const { photos } = await app.createPost({ photos: [await app.uploadPhoto()] });
    await app.http.delete('/me').set(app.author.headers);
    expect(await app.listMediaFiles(photos[0])).toEqual([]);
  });

  it('is not_found when its files are missing', async () => {
    const url = await app.uploadPhoto();
    for (const path of await app.listMediaFiles(url)) await rm(join(app.config.MEDIA_DIRECTORY, path));
    expect((await app.http.get(url).set(app.author.headers)).status).toBe(404);
  });

  it('expires when it is unused for a day', async () => {
    const [unusedUrl, postedUrl] = [await app.uploadPhoto(), await app.uploadPhoto()];
    await app.createPost({ photos: [postedUrl] });
    app.clock.advanceTime(DAY_MS + 1);
    const recentUrl = await app.uploadPhoto();
    await app.nest.get(MediaService).removeExpiredMedia();
    const fileLists = await Promise.all([unusedUrl, postedUrl, recentUrl].map(app.listMediaFiles));
    expect(fileLists.map(({ length }) => length)).toEqual([0, 2, 2]);
  });
});

describe('with an unwritable media directory', () => {
  /** Replaces the directory with a file, because permissions do not restrict a test that runs as root. */
  async function breakMediaDirectory() {
    const path = join(app.config.MEDIA_DIRECTORY, 'posts');
    await rm(path, { recursive: true, force: true });
    await writeFile(path, '');
    onTestFinished(() => rm(path));
  }

  async function sendPhoto() {
    await breakMediaDirectory();
    return app.sendFile(await createImage().jpeg().toBuffer());
  }

  it('answers an upload with 503 media_storage_unavailable', async () => {
    expect(await sendPhoto()).toMatchObject({ status: 503, body: { code: 'media_storage_unavailable' } });
  });

  it('does not count the upload against the limit', async () => {
    await sendPhoto();
    expect((await app.database.query('SELECT FROM rate_limits WHERE request_count > 0')).rowCount).toBe(0);
  });

  it('still answers the deletion of a post with 204', async () => {
    const post = await app.createPost({ photos: [await app.uploadPhoto()] });
    await breakMediaDirectory();
    expect((await app.http.delete(`/posts/${post.id}`).set(app.author.headers)).status).toBe(204);
  });
});
