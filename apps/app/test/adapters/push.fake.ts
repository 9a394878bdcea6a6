export function createFakePush() {
  const listeners = new Set();
  return {
    register: jest.fn(),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
