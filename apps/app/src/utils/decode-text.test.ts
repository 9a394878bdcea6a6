import { decodeText } from './decode-text';

const SHIFT_JIS_BYTES = Uint8Array.of(0x93, 0xfa, 0x95, 0x74);

it('decodes Shift_JIS', () => {
  expect(decodeText(SHIFT_JIS_BYTES, 'shift_jis')).toBe('日付');
});

it('removes a UTF-8 byte order mark', () => {
  expect(decodeText(Buffer.from('\ufeff日付'), 'utf-8')).toBe('日付');
});

it('returns undefined for bytes of another encoding', () => {
  expect(decodeText(SHIFT_JIS_BYTES, 'utf-8')).toBeUndefined();
});
