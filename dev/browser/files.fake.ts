import { toPng } from 'html-to-image';
import type { FileAdapter, PickedFile } from '@/adapters/files';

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

function pickFile(): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    });
    input.click();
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
  pickFile,
  writeTemporaryFile: (fileName, text) => URL.createObjectURL(new File([text], fileName)),
};
