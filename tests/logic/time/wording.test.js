import { clockText, dayHeading, rangeText } from '../../../src/rules/time/wording';

test.each([
  ['00:05', '12:05 AM'],
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['23:30', '11:30 PM'],
])('%s is %s', (clock, twelveHour) => {
  const stamp = `2027-01-05T${clock}:00.000+09:00`;
  expect([clockText(stamp, true), clockText(stamp, false)]).toEqual([clock, twelveHour]);
});

test('days and ranges', () => {
  expect([20270101, 20261231, 20270104, 20261230].map((day) => dayHeading(day, 20270101))).toEqual([
    'Today',
    'Yesterday',
    'Monday 4 January',
    'Wednesday 30 December 2026',
  ]);
  expect(rangeText({ from: 20270101, to: 20270101 })).toBe('1 Jan');
  expect(rangeText({ from: 20270101, to: 20270106 })).toBe('1–6 Jan');
  expect(rangeText({ from: 20261231, to: 20270106 })).toBe('31 Dec – 6 Jan');
});
