import { addSum, emptySum, periodOf } from './sums';
import { firstOfMonth, shiftDay } from '../time/days';

export function recentWindows(today) {
  const monthStart = firstOfMonth(today);
  const lastMonthEnd = shiftDay(monthStart, -1);
  return {
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: firstOfMonth(lastMonthEnd), to: lastMonthEnd },
    last7Days: { from: shiftDay(today, -6), to: today },
    previous7Days: { from: shiftDay(today, -13), to: shiftDay(today, -7) },
  };
}

function periodIn(byDay, { from, to }) {
  const sum = emptySum();
  for (let day = from; day <= to; day = shiftDay(day, 1)) {
    if (byDay.has(day)) addSum(sum, byDay.get(day));
  }
  return periodOf(sum);
}

export const recentChange = (byDay, windows) =>
  Object.fromEntries(
    Object.entries(windows).map(([name, range]) => [name, periodIn(byDay, range)]),
  );
