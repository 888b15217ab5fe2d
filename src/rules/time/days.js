// A day is a number such as 20270105, so days sort and compare as numbers.
import { addDays } from 'date-fns/addDays';
import { startOfMonth } from 'date-fns/startOfMonth';

const SHORTEST_MONTH = 28;

// date-fns counts in the device's zone, and some zones have skipped a whole day (Samoa, in 2011).
// The calendar repeats every 400 years, so the counting is done where no zone has a history.
const SAFE_YEARS = 2000;

export const yearOf = (day) => Math.floor(day / 10000);
export const monthOf = (day) => Math.floor(day / 100) % 100;
export const dayOfMonth = (day) => day % 100;

const toDate = (day) => new Date(yearOf(day) + SAFE_YEARS, monthOf(day) - 1, dayOfMonth(day), 12);

export const dayOfDate = (date) =>
  date.getFullYear() * 10000 + (date.getMonth() + 1) * 100 + date.getDate();

const fromDate = (date) => dayOfDate(date) - SAFE_YEARS * 10000;

export function shiftDay(day, amount) {
  const landing = dayOfMonth(day) + amount;
  const staysInMonth = landing >= 1 && landing <= SHORTEST_MONTH;
  return staysInMonth ? day + amount : fromDate(addDays(toDate(day), amount));
}

export const firstOfMonth = (day) => fromDate(startOfMonth(toDate(day)));

export const isRealDay = (day) => shiftDay(day, 0) === day;

/** 0 is Sunday. */
export const weekdayOf = (day) => toDate(day).getDay();
