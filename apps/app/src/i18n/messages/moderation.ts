import type { MessageCatalog } from '../message';

export const moderation = {} satisfies MessageCatalog;
