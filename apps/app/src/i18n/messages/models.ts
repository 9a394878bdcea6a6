import type { MessageCatalog } from '../message';

export const models = {} satisfies MessageCatalog;
