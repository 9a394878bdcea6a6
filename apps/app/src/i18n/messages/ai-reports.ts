import type { MessageCatalog } from '../message';

export const aiReports = {} satisfies MessageCatalog;
