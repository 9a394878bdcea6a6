export function createFakeSharing() {
  return {
    shareImage: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
  };
}
