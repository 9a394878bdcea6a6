import type { MessageCatalog } from '../message';

export const authErrors = {} satisfies MessageCatalog;
