export function createFakeSharing() {
  return {
    shareImage: jest.fn(async () => {}),
    shareCsvFile: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
  };
}
