import type { MessageCatalog } from '../message';

export const compose = {} satisfies MessageCatalog;
