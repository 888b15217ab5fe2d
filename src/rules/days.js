// A day is a number such as 20270105, so days sort and compare as numbers.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';

const SHORTEST_MONTH = 28;

// date-fns counts in the device's zone, and some zones have skipped a whole day (Samoa, in 2011).
// The calendar repeats every 400 years, so the counting is done where no zone has a history.
const TWO_THOUSAND_YEARS = 2000_00_00;

const atNoon = (day) =>
  new Date(Math.floor(day / 10000), (Math.floor(day / 100) % 100) - 1, day % 100, 12);

export const dayOfDate = (date) =>
  date.getFullYear() * 10000 + (date.getMonth() + 1) * 100 + date.getDate();

const onCalendar = (day, move) =>
  dayOfDate(move(atNoon(day + TWO_THOUSAND_YEARS))) - TWO_THOUSAND_YEARS;

export function shiftDay(day, amount) {
  const dayOfMonth = (day % 100) + amount;
  const staysInMonth = dayOfMonth >= 1 && dayOfMonth <= SHORTEST_MONTH;
  return staysInMonth ? day + amount : onCalendar(day, (date) => addDays(date, amount));
}

export const firstOfMonth = (day) => onCalendar(day, startOfMonth);

export const isRealDay = (day) => shiftDay(day, 0) === day;

export const formatDay = (day, pattern) => format(atNoon(day), pattern);
