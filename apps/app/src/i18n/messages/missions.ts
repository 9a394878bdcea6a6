import type { MessageCatalog } from '../message';

export const missions = {} satisfies MessageCatalog;
