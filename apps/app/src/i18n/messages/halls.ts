import type { MessageCatalog } from '../message';

export const halls = {} satisfies MessageCatalog;
