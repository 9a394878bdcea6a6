export function createFakeAdapters() {
  return {
    files: {
      captureView: jest.fn(async () => 'file:///cache/capture.png'),
      storeFile: jest.fn(async () => {}),
      getFileUri: (fileName) => `file:///documents/${fileName}`,
      deleteFile: jest.fn(),
    },
    photoLibrary: { saveImage: jest.fn(async () => 'saved') },
    sharing: { shareImage: jest.fn(async () => {}) },
  };
}
