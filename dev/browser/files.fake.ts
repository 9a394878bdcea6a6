import { toPng } from 'html-to-image';
import type { FileAdapter } from '@/adapters/files';

const KEY_PREFIX = 'preview-file/';

async function readAsDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result as string));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

/** Keeps files as data URLs in localStorage. */
export const browserFiles: FileAdapter = {
  captureView: (view) => toPng(view as unknown as HTMLElement, { pixelRatio: 2 }),
  storeFile: async (sourceUri, fileName) =>
    localStorage.setItem(KEY_PREFIX + fileName, await readAsDataUrl(sourceUri)),
  getFileUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? '',
  deleteFile: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  createUploadPart: async (uri) => (await fetch(uri)).blob(),
};
