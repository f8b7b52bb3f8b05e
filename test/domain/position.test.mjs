import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePosition } from '@mendward/domain';

const SPELLINGS = [
  '37.775, -122.45',
  ' (37.775 −122.45) ',
  '[37.775,-122.45]',
  '37,775; -122,45',
  '37,775, -122,45',
  '37,775,-122,45',
  '37.775° N, 122.45° W',
  'N 37.775 W 122.45',
  `37°46'30.0"N 122°27'00.0"W`,
  '37° 46′ 30″ N, 122° 27′ 0″ W',
  'Lat: 37.775, Lng: -122.45',
  'POINT (-122.45 37.775)',
  'geo:37.775,-122.45',
  'https://www.google.com/maps/place/Clinic/@37.7,-122.4,17z/data=!3d37.775!4d-122.45',
  'https://maps.apple.com/?ll=37.775%2C-122.45&z=10',
];

for (const text of SPELLINGS) {
  test(`parses the position ${text}`, () => {
    assert.deepEqual(parsePosition(text), { lat: 37.775, lng: -122.45 });
  });
}

for (const text of ['', '37.775', '48,85', '48,85,2', '-122.45, 37.775', '12.5 E, 41.9 N', `37°61'N 1°W`, '1 Elm St']) {
  test(`refuses "${text}" as a position`, () => {
    assert.equal(parsePosition(text), null);
  });
}
