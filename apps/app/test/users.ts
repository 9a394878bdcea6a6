export const AUTH_TOKEN = 'test-token';

export function buildUser(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000aa',
    email: 'member@example.com',
    displayName: 'Mika',
    role: 'member',
    banned: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
