import type { MessageCatalog } from '../message';

export const feed = {} satisfies MessageCatalog;
