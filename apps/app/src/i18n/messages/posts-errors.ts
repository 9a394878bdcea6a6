import type { MessageCatalog } from '../message';

export const postsErrors = {} satisfies MessageCatalog;
