import type { MessageCatalog } from '../message';

export const helpLines = {} satisfies MessageCatalog;
