import type { MessageCatalog } from '../message';

export const account = {} satisfies MessageCatalog;
