import type { MessageCatalog } from '../message';

export const photo = {} satisfies MessageCatalog;
