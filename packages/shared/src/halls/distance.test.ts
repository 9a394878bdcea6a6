import { expect, it } from 'vitest';
import { getDistanceMeters } from './distance.ts';

it('measures one degree of latitude as 111.195 km', () => {
  expect(getDistanceMeters({ lat: 35, lng: 139 }, { lat: 36, lng: 139 })).toBeCloseTo(111_195, 0);
});

it('measures one degree of longitude at 60 degrees north as half of that', () => {
  expect(getDistanceMeters({ lat: 60, lng: 139 }, { lat: 60, lng: 140 })).toBeCloseTo(55_597, 0);
});
