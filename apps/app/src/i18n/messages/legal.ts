import type { MessageCatalog } from '../message';

export const legal = {} satisfies MessageCatalog;
