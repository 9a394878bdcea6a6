import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';
import { uploadMedia } from '@/api/generated/client';
import { deviceFiles } from './files';

// Metro selects the browser build, which reads the global FormData when it loads.
jest.mock('axios', () => {
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  return require('axios/dist/browser/axios.cjs');
});
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

async function storeText(fileName, text) {
  const source = new File(Paths.cache, fileName);
  source.write(text);
  await deviceFiles.storeFile(source.uri, fileName);
}

it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])(
  'returns the capture %s as a file URI',
  async (result) => {
    captureRef.mockResolvedValue(result);
    expect(await deviceFiles.captureView({})).toBe('file:///tmp/capture.png');
  },
);

it('finds a stored file by its name', async () => {
  await storeText('stored.png', 'content');
  expect(await new File(deviceFiles.getFileUri('stored.png')).text()).toBe('content');
});

it('deletes a stored file', async () => {
  await storeText('deleted.png', 'content');
  deviceFiles.deleteFile('deleted.png');
  expect(new File(deviceFiles.getFileUri('deleted.png')).exists).toBe(false);
});

it('ignores the deletion of a missing file', () => {
  expect(() => deviceFiles.deleteFile('missing.png')).not.toThrow();
});

it('replaces an earlier temporary file of the same name', async () => {
  deviceFiles.writeTemporaryFile('export.csv', 'first export');
  expect(await new File(deviceFiles.writeTemporaryFile('export.csv', 'second')).text()).toBe('second');
});

it('reads the bytes of a picked file', async () => {
  const result = new File(deviceFiles.writeTemporaryFile('picked.csv', 'ab'));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false });
  expect([...(await (await deviceFiles.pickFile()).readBytes())]).toEqual([97, 98]);
});

it('returns undefined when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
  expect(await deviceFiles.pickFile()).toBeUndefined();
});

it("creates a part that the API client sends as a JPEG file in React Native's FormData", async () => {
  const file = await deviceFiles.createUploadPart('file:///a.jpg');
  const parts = await uploadMedia({ file }, { adapter: async ({ data }) => ({ data: data.getParts() }) });
  expect(parts).toMatchObject([
    {
      uri: 'file:///a.jpg',
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
      },
    },
  ]);
});
