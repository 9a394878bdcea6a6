export type PushService = object;

export const devicePush: PushService = {};
