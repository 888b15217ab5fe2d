import { reliefOf } from '../records';

/** @typedef {{ sessions: number, before: number, after: number, relief: number }} Sum */

/** @returns {Sum} */
export const emptySum = () => ({ sessions: 0, before: 0, after: 0, relief: 0 });

export function addSum(total, sum) {
  total.sessions += sum.sessions;
  total.before += sum.before;
  total.after += sum.after;
  total.relief += sum.relief;
  return total;
}

export const totalOf = (sums) => sums.reduce(addSum, emptySum());

/** @returns {Sum} That of one session. */
export const sumOf = (session) => ({
  sessions: 1,
  before: session.before,
  after: session.after,
  relief: reliefOf(session),
});

const meanOf = (sum, field) => (sum.sessions > 0 ? sum[field] / sum.sessions : null);

export const averagesOf = (sum) => ({
  averageBefore: meanOf(sum, 'before'),
  averageAfter: meanOf(sum, 'after'),
  averageRelief: meanOf(sum, 'relief'),
});

/** @returns {import('.').Period} */
export const periodOf = (sum) => ({ sessions: sum.sessions, ...averagesOf(sum) });
