import type { MessageCatalog } from '../message';

export const calm = {} satisfies MessageCatalog;
