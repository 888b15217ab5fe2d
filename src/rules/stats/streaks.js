import { shiftDay } from '../time/days';

function runEndingOn(days, lastDay) {
  let length = 0;
  for (let day = lastDay; days.has(day); day = shiftDay(day, -1)) length += 1;
  return length;
}

export const currentStreak = (days, today) =>
  runEndingOn(days, days.has(today) ? today : shiftDay(today, -1));

export function longestStreak(days) {
  let longest = 0;
  let run = 0;
  let previous = null;
  for (const day of Int32Array.from(days.keys()).sort()) {
    run = shiftDay(day, -1) === previous ? run + 1 : 1;
    longest = Math.max(longest, run);
    previous = day;
  }
  return longest;
}
