import { shiftDay } from '../time/days';

/**
 * @typedef {{ sessions: number, before: number, after: number, relief: number, squares: number }} Sum
 *   What some sessions add up to. `squares` sums the squares of `before`, for its variance.
 */

/** @returns {Sum} */
export const emptySum = () => ({ sessions: 0, before: 0, after: 0, relief: 0, squares: 0 });

export function addSum(total, { sessions, before, after, relief, squares }) {
  total.sessions += sessions;
  total.before += before;
  total.after += after;
  total.relief += relief;
  total.squares += squares;
}

/** @param {Map<number, Sum>} days @param {import('../time/days').Range} range */
export function sumOver(days, { from, to }) {
  const sum = emptySum();
  for (let day = from; day <= to; day = shiftDay(day, 1)) {
    if (days.has(day)) addSum(sum, days.get(day));
  }
  return sum;
}

const meanOf = (sum, field) => (sum.sessions > 0 ? sum[field] / sum.sessions : null);

export const averagesOf = (sum) => ({
  averageBefore: meanOf(sum, 'before'),
  averageAfter: meanOf(sum, 'after'),
  averageRelief: meanOf(sum, 'relief'),
});

/** @returns {import('.').Period} */
export const periodOf = (sum) => ({ sessions: sum.sessions, ...averagesOf(sum) });
