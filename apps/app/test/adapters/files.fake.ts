export function createFakeFiles() {
  return {
    captureView: jest.fn(async () => 'file:///cache/capture.png'),
    storeFile: jest.fn(async () => {}),
    getFileUri: (fileName) => `file:///documents/${fileName}`,
    deleteFile: jest.fn(),
    createUploadPart: jest.fn(async (uri) => uri),
  };
}
