import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

const MAX_FILE_BYTES = 100_000_000;

export type ImportFile = { name: string; text: string };

export async function readImportFile(path: string, encoding = 'utf-8'): Promise<ImportFile> {
  const name = basename(path);
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) throw new Error(`${name}: size (${size} bytes) exceeds ${MAX_FILE_BYTES} bytes`);

  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = await readFile(path);
  try {
    return { name, text: decoder.decode(bytes) };
  } catch {
    throw new Error(
      `${name}: the encoding is not ${encoding}. Save it as CSV UTF-8, or pass --encoding (shift_jis, utf-16le).`,
    );
  }
}
