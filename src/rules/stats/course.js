// The past, as one run of sessions: by the text of `startedAt`, and then by id. It comes as days,
// oldest first, and only a day that has to be cut is sorted.
import { addSum, emptySum, periodOf, sumOf } from './sums';

const MOST_MARKS = 12;

const compare = (a, b) => Number(a > b) - Number(a < b);
const rowsOf = ({ rows }) =>
  [...rows].sort((a, b) => compare(a.startedAt, b.startedAt) || compare(a.id, b.id));

export const firstSessions = (days, count) => days.slice(0, count).flatMap(rowsOf).slice(0, count);
export const lastSessions = (days, count) => days.slice(-count).flatMap(rowsOf).slice(-count);

/**
 * Up to 12 marks, each for an equal share of the sessions.
 * @param {import('./tally').Day[]} days
 * @param {number} count How many sessions they have.
 * @returns {import('.').Period[]}
 */
export function courseOf(days, count) {
  const length = Math.min(count, MOST_MARKS);
  const marks = Array.from({ length }, emptySum);
  let [mark, seen, end] = [0, 0, Math.floor(count / length)];

  function add(sum) {
    addSum(marks[mark], sum);
    seen += sum.sessions;
    if (seen < end) return;
    mark += 1;
    end = Math.floor(((mark + 1) * count) / length);
  }

  for (let index = 0; index < days.length; index += 1) {
    const day = days[index];
    if (seen + day.sessions <= end) add(day);
    else rowsOf(day).map(sumOf).forEach(add);
  }
  return marks.map(periodOf);
}
