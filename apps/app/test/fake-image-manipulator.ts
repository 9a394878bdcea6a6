// Use with jest.mock('expo-image-manipulator', () => require('<path>/fake-image-manipulator')).

export const SaveFormat = { JPEG: 'jpeg' };

/** Decodes a URI that contains "<width>x<height>" at that size, and any other at 4000x3000. */
function createContext(uri) {
  let [width, height] = (uri.match(/\d+x\d+/)?.[0] ?? '4000x3000').split('x').map(Number);
  return {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format, base64 }) => ({
        uri: `file:///cache/shrunk.${format}`,
        width,
        height,
        base64: base64 ? btoa(`${width}x${height}`) : undefined,
      }),
      release() {},
    }),
    release() {},
  };
}

export const ImageManipulator = { manipulate: jest.fn(createContext) };
