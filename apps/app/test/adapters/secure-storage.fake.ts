export function createFakeSecureStorage() {
  const values = new Map();
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}
