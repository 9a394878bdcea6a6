import { shrinkPhoto } from './shrink-photo';

jest.mock('expo-image-manipulator', () => require('../../test/fake-image-manipulator'));

it.each([
  ['4000x3000', 1000, 750],
  ['3000x4000', 750, 1000],
  ['400x300', 400, 300],
])('converts %s to a JPEG of %dx%d', async (size, width, height) => {
  expect(await shrinkPhoto({ uri: `file:///${size}.heic` }, { maxDimension: 1000 })).toEqual({
    uri: 'file:///cache/shrunk.jpeg',
    width,
    height,
  });
});
