export function createFakeSharing() {
  return { shareImage: jest.fn(async () => {}) };
}
