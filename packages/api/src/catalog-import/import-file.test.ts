import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { readImportFile } from './import-file.ts';

const directory = await mkdtemp(join(tmpdir(), 'rokuscope-import-'));
const shiftJisPath = join(directory, 'halls.csv');
await writeFile(shiftJisPath, Buffer.from('935896bc', 'hex'));

afterAll(() => rm(directory, { recursive: true }));

it('decodes the given encoding', async () => {
  expect(await readImportFile(shiftJisPath, 'shift_jis')).toEqual({ name: 'halls.csv', text: '店名' });
});

it('names the --encoding option when a file is not UTF-8', async () => {
  await expect(readImportFile(shiftJisPath)).rejects.toThrow('--encoding');
});
