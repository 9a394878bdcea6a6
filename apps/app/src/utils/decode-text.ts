// Expo's TextDecoder reads UTF-8 only.
import '@kayahr/text-encoding/encodings/shift_jis';
import '@kayahr/text-encoding/encodings/utf-8';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

export type TextEncoding = 'utf-8' | 'shift_jis';

/** Returns undefined when `bytes` are not valid in `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string | undefined {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return undefined;
  }
}
