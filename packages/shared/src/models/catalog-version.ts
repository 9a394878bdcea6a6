/** The result of GET /models/version after an import of data/models.json. The server's models.test.ts checks it. */
export const BUNDLED_CATALOG_VERSION = '7a331d6f43e51d33505f36490d6cfe2b';
