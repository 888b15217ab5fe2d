// A day is a number such as 20270105, so days sort and compare as numbers. They are counted in
// UTC, which has no clock changes and has never skipped a day.

/** @typedef {{ from: number, to: number }} Range Some days, with both ends. */

const SHORTEST_MONTH = 28;
const DAY_MS = 86_400_000;

export const yearOf = (day) => Math.floor(day / 10000);
export const monthOf = (day) => Math.floor(day / 100) % 100;
export const dayOfMonth = (day) => day % 100;

const toDay = (year, monthIndex, date) => year * 10000 + (monthIndex + 1) * 100 + date;
const inUtc = (day, shift) =>
  new Date(Date.UTC(yearOf(day), monthOf(day) - 1, dayOfMonth(day) + shift));

/** The day on the device's calendar at that moment. */
export const dayOfDate = (date) => toDay(date.getFullYear(), date.getMonth(), date.getDate());

export function shiftDay(day, amount) {
  const landing = dayOfMonth(day) + amount;
  if (landing >= 1 && landing <= SHORTEST_MONTH) return day + amount;
  const date = inUtc(day, amount);
  return toDay(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

/** @param {Range} range */
export const daysIn = ({ from, to }) => (inUtc(to, 1) - inUtc(from, 0)) / DAY_MS;

export const firstOfMonth = (day) => day - dayOfMonth(day) + 1;

export const isRealDay = (day) => shiftDay(day, 0) === day;

/** 0 is Sunday. */
export const weekdayOf = (day) => inUtc(day, 0).getUTCDay();
