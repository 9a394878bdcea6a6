import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { devicePhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({}));
jest.mock('expo-image-picker', () => ({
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
