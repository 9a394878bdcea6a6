export function createFakeFiles() {
  return {
    captureView: jest.fn(async () => 'file:///cache/capture.png'),
    storeFile: jest.fn(async () => {}),
    getFileUri: (fileName) => `file:///documents/${fileName}`,
    deleteFile: jest.fn(),
    createUploadPart: jest.fn(async (uri) => uri),
    pickFile: jest.fn(async () => undefined),
    writeTemporaryFile: jest.fn((fileName) => `file:///cache/${fileName}`),
  };
}

/** Returns a result of pickFile. `content` is bytes, or text that is encoded as UTF-8. */
export function createPickedFile(content, name = 'picked.csv') {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
