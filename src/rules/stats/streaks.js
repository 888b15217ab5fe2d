import { shiftDay } from '../time/days';

/** @param {import('./tally').Day[]} days Oldest first. */
export function streaks(days, today) {
  const yesterday = shiftDay(today, -1);
  let [currentStreak, longestStreak, run, previous] = [0, 0, 0, null];
  for (let index = 0; index < days.length; index += 1) {
    const { day } = days[index];
    // Within a month, the next day is the next number.
    run = previous && (day === previous + 1 || day === shiftDay(previous, 1)) ? run + 1 : 1;
    previous = day;
    if (run > longestStreak) longestStreak = run;
    if (day === yesterday || day === today) currentStreak = run;
  }
  return { currentStreak, longestStreak };
}
