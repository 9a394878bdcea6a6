import { z } from 'zod';

const MEDIA_URL_PREFIX = '/media/';

export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;

export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** The URL is relative to the API's address, so a client sends its bearer token to no other host. */
export function getMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

export const mediaUrlSchema = z.templateLiteral([MEDIA_URL_PREFIX, z.uuid()]);

export const mediaParamsSchema = z.object({ mediaId: z.uuid() });

export const uploadedMediaSchema = z
  .object({ url: z.string().describe('Relative to the API. Append /thumbnail for the small version.') })
  .meta({ id: 'UploadedMedia' });

export type MediaParams = z.infer<typeof mediaParamsSchema>;
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;
