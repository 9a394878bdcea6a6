import { getDirectionsUrl } from './directions-url';

const HALL = { name: 'A&B', address: 'Tokyo 1', lat: 35.5, lng: 139.5 };

it.each([
  ['ios', false, 'https://maps.apple.com/?daddr=35.5,139.5'],
  ['android', false, 'geo:0,0?q=35.5,139.5'],
  ['ios', true, 'https://maps.apple.com/?daddr=A%26B%20Tokyo%201'],
  ['android', true, 'geo:0,0?q=A%26B%20Tokyo%201'],
])('on %s with isLocationApproximate %s returns %s', (platform, isLocationApproximate, expected) => {
  expect(getDirectionsUrl({ ...HALL, isLocationApproximate }, platform)).toBe(expected);
});
