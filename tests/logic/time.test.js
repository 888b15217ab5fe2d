import { shiftDay } from '../../src/rules/time/days';
import { readStamp, toStamp } from '../../src/rules/time/stamps';
import { ZONES } from '../support/arbitraries';

test.each([
  ['UTC', '2027-01-05T14:59:00.007+00:00'],
  ['Asia/Tokyo', '2027-01-05T23:59:00.007+09:00'],
  ['America/St_Johns', '2027-01-05T11:29:00.007-03:30'],
])('a stamp in %s has milliseconds and the offset', (zone, stamp) => {
  setTimeZone(zone);
  expect(toStamp(new Date('2027-01-05T14:59:00.007Z'))).toBe(stamp);
});

test.each([
  ['2027-01-05T23:59:00.000+09:00', '2027-01-05T23:59:00.000+09:00'],
  ['2027-01-05T23:59+0900', '2027-01-05T23:59:00.000+09:00'],
  ['2027-01-05 23:59:01.123456-08', '2027-01-05T23:59:01.123-08:00'],
  ['2027-01-05T02:00:00Z', '2027-01-04T21:00:00.000-05:00'],
  ['2026-07-05T02:00:00.5Z', '2026-07-04T22:00:00.500-04:00'],
  ['2027-01-05T02:00:00', '2027-01-05T02:00:00.000-05:00'],
  ['2028-02-29T02:00:00.000+01:00', '2028-02-29T02:00:00.000+01:00'],
  ['2027-02-29T02:00:00.000+01:00', null],
  ['2027-04-31T02:00:00Z', null],
  ['2027-01-05T24:00:00Z', null],
  ['2027-01-05T10:00:00+25:00', null],
  ['2027-01-05', null],
  ['05/01/2027 10:00', null],
])('in New York, %s is read as %s', (text, stamp) => {
  setTimeZone('America/New_York');
  expect(readStamp(text)).toBe(stamp);
});

test.each(ZONES)('in %s, days follow the calendar from 1990 to 2040', (zone) => {
  setTimeZone(zone);
  const wrong = [];
  let day = 19900101;
  for (let ms = Date.UTC(1990, 0, 1); ms < Date.UTC(2040, 0, 1); ms += 86_400_000) {
    if (String(day) !== new Date(ms).toISOString().slice(0, 10).replaceAll('-', ''))
      wrong.push(day);
    day = shiftDay(day, 1);
  }
  expect(wrong).toEqual([]);
});
