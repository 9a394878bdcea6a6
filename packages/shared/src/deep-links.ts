export const DEEP_LINK_PREFIX = 'rokuscope://';
