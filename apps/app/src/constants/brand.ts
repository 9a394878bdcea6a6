export const APP_NAME = 'Rokuscope';

export const DEEP_LINK_PREFIX = 'rokuscope://';
