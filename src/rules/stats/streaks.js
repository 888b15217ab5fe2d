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
  days.forEach((_, day) => {
    if (!days.has(shiftDay(day, 1))) longest = Math.max(longest, runEndingOn(days, day));
  });
  return longest;
}
