import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { devicePhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('returns denied without the permission', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await devicePhotoLibrary.pickImages(1)).toBe('denied');
});

it('returns no photo when the picker is cancelled', async () => {
  expect(await devicePhotoLibrary.pickImages(1)).toEqual([]);
});

it('returns at most limit photos', async () => {
  const assets = ['a', 'b', 'c'].map((uri) => ({ uri, width: 4, height: 3 }));
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect(await devicePhotoLibrary.pickImages(2)).toEqual(assets.slice(0, 2));
});

it('saves an image with write-only access', async () => {
  expect(await devicePhotoLibrary.saveImage('file:///a.png')).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///a.png');
});

it('saves no image without the permission', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await devicePhotoLibrary.saveImage('file:///b.png')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalledWith('file:///b.png');
});

it.each([
  ['pickImages', 1, getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync],
  ['saveImage', 'file:///c.png', getPermissionsAsync, requestPermissionsAsync],
])('%s does not request a granted permission', async (method, argument, getPermission, requestPermission) => {
  requestPermission.mockClear();
  getPermission.mockResolvedValueOnce({ granted: true });
  await devicePhotoLibrary[method](argument);
  expect(requestPermission).not.toHaveBeenCalled();
});
