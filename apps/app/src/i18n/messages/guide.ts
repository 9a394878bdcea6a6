import type { MessageCatalog } from '../message';

export const guide = {} satisfies MessageCatalog;
