import type { MessageCatalog } from '../message';

export const balance = {} satisfies MessageCatalog;
