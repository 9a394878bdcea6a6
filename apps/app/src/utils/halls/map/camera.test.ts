import { frameHalls, NEIGHBORHOOD_ZOOM } from './camera';

const TOKYO = { lat: 35.68, lng: 139.77 };
const YOKOHAMA = { lat: 35.46, lng: 139.62 };

it('shows a single hall at neighbourhood zoom', () => {
  expect(frameHalls([TOKYO])).toEqual({ ...TOKYO, zoom: NEIGHBORHOOD_ZOOM });
});

it('zooms out around the origin until a distant hall is visible', () => {
  expect(frameHalls([YOKOHAMA], TOKYO)).toEqual({ ...TOKYO, zoom: expect.closeTo(7.8, 1) });
});

it('shows the halls instead of an origin abroad', () => {
  expect(frameHalls([TOKYO], { lat: 40.4, lng: -3.7 })).toMatchObject(TOKYO);
});
