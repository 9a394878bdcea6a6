import { runToCompletion } from '@rokuscope/shared';
import { decodeTextInSteps } from './decode-text';

const SHIFT_JIS_BYTES = Uint8Array.of(0x93, 0xfa, 0x95, 0x74);

function decodeText(bytes, encoding) {
  return runToCompletion(decodeTextInSteps(bytes, encoding));
}

it('decodes Shift_JIS', () => {
  expect(decodeText(SHIFT_JIS_BYTES, 'shift_jis')).toBe('日付');
});

it('removes a UTF-8 byte order mark', () => {
  expect(decodeText(Buffer.from('\ufeff日付'), 'utf-8')).toBe('日付');
});

it('returns undefined for bytes of another encoding', () => {
  expect(decodeText(SHIFT_JIS_BYTES, 'utf-8')).toBeUndefined();
});

it.each([
  ['utf-8', Buffer.from('日付')],
  ['shift_jis', SHIFT_JIS_BYTES],
])('decodes a %s character that spans two steps', (encoding, wordBytes) => {
  const bytes = Buffer.concat([Buffer.from('ab-'), ...Array(10_000).fill(wordBytes)]);
  expect(decodeText(bytes, encoding)).toBe(`ab-${'日付'.repeat(10_000)}`);
});

it('returns undefined when the bytes end inside a character', () => {
  expect(decodeText(SHIFT_JIS_BYTES.subarray(0, -1), 'shift_jis')).toBeUndefined();
});
