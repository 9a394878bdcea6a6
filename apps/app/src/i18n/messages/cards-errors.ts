import type { MessageCatalog } from '../message';

export const cardsErrors = {} satisfies MessageCatalog;
