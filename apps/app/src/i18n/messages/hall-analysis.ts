import type { MessageCatalog } from '../message';

export const hallAnalysis = {} satisfies MessageCatalog;
