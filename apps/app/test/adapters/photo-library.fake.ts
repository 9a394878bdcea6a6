export function createFakePhotoLibrary() {
  return { saveImage: jest.fn(async () => 'saved') };
}
