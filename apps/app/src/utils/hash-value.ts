import { hashKey } from '@tanstack/react-query';

const MODULUS = 2 ** 44 - 17;
const MULTIPLIER = 257;

/** A non-cryptographic 44-bit polynomial hash of a JSON value. Key order does not affect it. */
export function hashValue(value: unknown): number {
  const text = hashKey([value]);
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    // One byte at a time, so that every digit is below MULTIPLIER and every product below 2 ** 53.
    const codeUnit = text.charCodeAt(index);
    hash = (hash * MULTIPLIER + (codeUnit >> 8)) % MODULUS;
    hash = (hash * MULTIPLIER + (codeUnit & 0xff)) % MODULUS;
  }
  return hash;
}
