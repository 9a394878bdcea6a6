// Expo's TextDecoder reads UTF-8 only.
import '@kayahr/text-encoding/encodings/shift_jis';
import '@kayahr/text-encoding/encodings/utf-8';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

export type TextEncoding = 'utf-8' | 'shift_jis';

const BYTES_PER_STEP = 16_384;

/** Yields after every BYTES_PER_STEP bytes, for runInSlices. Returns undefined when `bytes` are invalid in `encoding`. */
export function* decodeTextInSteps(
  bytes: Uint8Array,
  encoding: TextEncoding,
): Generator<void, string | undefined> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const chunks: string[] = [];
  try {
    for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
      chunks.push(decoder.decode(bytes.subarray(start, start + BYTES_PER_STEP), { stream: true }));
      yield;
    }
    // The call without input throws when `bytes` end inside a character.
    return chunks.join('') + decoder.decode();
  } catch {
    return undefined;
  }
}
