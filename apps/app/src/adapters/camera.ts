export type CameraAdapter = object;

export const deviceCamera: CameraAdapter = {};
