import { shiftDay } from '../../../src/rules/time/days';
import { ZONES } from '../../support/arbitraries';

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
