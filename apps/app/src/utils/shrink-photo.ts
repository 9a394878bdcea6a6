import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

const DEFAULT_MAX_DIMENSION = 1600;
const JPEG_QUALITY = 0.8;

export type Photo = { uri: string; width: number; height: number };

type ShrinkOptions = { maxDimension?: number; includesBase64?: boolean };

/** Writes a temporary JPEG copy without metadata, whose longest side is at most `maxDimension` pixels. */
export async function shrinkPhoto(
  { uri }: Pick<Photo, 'uri'>,
  { maxDimension = DEFAULT_MAX_DIMENSION, includesBase64 = false }: ShrinkOptions = {},
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, which applies the EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxDimension)
    context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });

  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: includesBase64,
  });
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return result;
}
