export const fakePush = {};
