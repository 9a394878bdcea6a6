/** Returns the handlers of a server whose catalogue is `items`. */
export function createCatalogApi(items, version = 'newer') {
  return {
    'GET /models/version': () => ({ version }),
    'GET /models': jest.fn(() => ({ items, nextCursor: null })),
  };
}
