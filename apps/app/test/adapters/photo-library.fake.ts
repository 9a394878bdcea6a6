export function createFakePhotoLibrary() {
  return {
    pickImages: jest.fn(async () => [{ uri: 'file:///library/photo.jpg', width: 4000, height: 3000 }]),
    saveImage: jest.fn(async () => 'saved'),
  };
}
