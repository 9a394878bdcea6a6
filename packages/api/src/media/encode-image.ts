import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.ts';
import type { MediaVariant } from './media.schemas.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 25_000_000;
const FULL_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 720;

/**
 * Decoding the largest image takes about 150 MB and one of libuv's four threads, which also serve file reads.
 * Further images wait in their compressed form.
 */
export const MAX_CONCURRENT_DECODES = 2;

const limitDecoding = pLimit(MAX_CONCURRENT_DECODES);

function rejectUnreadableImage(error: Error): never {
  throw new ApiError('unsupported_image', `file cannot be decoded: ${error.message}`);
}

/** sharp writes no metadata by default, so the output has no EXIF or GPS data. */
function resizeToJpeg(input: Buffer, edgePixels: number): Promise<Buffer> {
  return limitDecoding(() =>
    sharp(input)
      .autoOrient()
      .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
}

/** Detects the format from the bytes of `input`; the declared type and the file name are not consulted. */
export async function encodeFullImage(input: Buffer): Promise<Buffer> {
  if (input.length === 0) throw new ApiError('unsupported_image', 'file is empty');
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format))
    throw new ApiError(
      'unsupported_image',
      `format (${format}) is not one of ${ACCEPTED_FORMATS.join(', ')}`,
    );
  if (width * height > MAX_PIXEL_COUNT)
    throw new ApiError('payload_too_large', `pixel count (${width * height}) exceeds ${MAX_PIXEL_COUNT}`);

  return resizeToJpeg(input, FULL_EDGE_PIXELS).catch(rejectUnreadableImage);
}

export async function encodeImage(input: Buffer): Promise<Record<MediaVariant, Buffer>> {
  const full = await encodeFullImage(input);
  return { full, thumbnail: await resizeToJpeg(full, THUMBNAIL_EDGE_PIXELS) };
}
