import type { MessageCatalog } from '../message';

export const cards = {} satisfies MessageCatalog;
