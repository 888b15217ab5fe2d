// How strongly feelings start, over time. Relief would mislead: a milder one leaves less to relieve.
import { courseOf, firstSessions, lastSessions } from './course';
import { periodOf, sumOf, totalOf } from './sums';
import { daysIn } from '../time/days';

export const SESSIONS_FOR_TREND = 8;
export const DAYS_FOR_TREND = 14;
const [SHORTEST_RUN, LONGEST_RUN] = [4, 20];
const LEAST_CHANGE = 5;
const TURN = { runs: [4, 12], leastChange: 25 };
const STANDARD_ERRORS = 2;
const RECENT_DAYS = 28;
const SUPPORT = { leastSessions: 3, run: 5, level: 70 };

/**
 * @typedef {object} Trend
 * @property {'overall' | 'turn'} kind
 * @property {'milder' | 'stronger' | 'unclear'} direction
 * @property {import('.').Period} earlier The two runs of sessions that were compared.
 * @property {import('.').Period} later
 */

const periodOfRun = (run) => periodOf(totalOf(run.map(sumOf)));
const shownBefore = (run) => Math.round(periodOfRun(run).averageBefore);

/** A run's `before`: its mean is sum / size, and that mean's squared error is spread / weight. */
function momentsOf(run) {
  const size = run.length;
  const sum = run.reduce((total, { before }) => total + before, 0);
  const squares = run.reduce((total, { before }) => total + before ** 2, 0);
  return { size, sum, spread: size * squares - sum ** 2, weight: size ** 2 * (size - 1) };
}

/** Whether d² ≥ 4(s₁²/n₁ + s₂²/n₂). It is multiplied out into whole numbers, so a tie is exact. */
function isBeyondChance(earlier, later) {
  const [a, b] = [earlier, later].map(momentsOf);
  const gap = (b.sum * a.size - a.sum * b.size) ** 2 * (a.size - 1) * (b.size - 1);
  return gap >= STANDARD_ERRORS ** 2 * (a.spread * b.weight + b.spread * a.weight);
}

function sideOf(earlier, later, leastChange) {
  const change = shownBefore(later) - shownBefore(earlier);
  if (Math.abs(change) < leastChange) return 'unclear';
  return change < 0 ? 'milder' : 'stronger';
}

/** @returns {Trend} */
const compared = (kind, earlier, later, leastChange) => ({
  kind,
  direction: isBeyondChance(earlier, later) ? sideOf(earlier, later, leastChange) : 'unclear',
  earlier: periodOfRun(earlier),
  later: periodOfRun(later),
});

function overallOf(days, count, latest) {
  const length = Math.min(LONGEST_RUN, Math.max(SHORTEST_RUN, Math.floor(count / 3)));
  const earlier = firstSessions(days, length);
  const overall = compared('overall', earlier, latest.slice(-length), LEAST_CHANGE);
  const stillHolds =
    sideOf(earlier, latest.slice(-SHORTEST_RUN), LEAST_CHANGE) === overall.direction;
  return stillHolds ? overall : { ...overall, direction: 'unclear' };
}

const turnOf = (count, latest) =>
  TURN.runs
    .filter((run) => count >= 2 * run)
    .map((run) =>
      compared(
        'turn',
        latest.slice(-run - LONGEST_RUN, -run),
        latest.slice(-run),
        TURN.leastChange,
      ),
    )
    .find(({ direction }) => direction !== 'unclear');

function trendOf(days, count, latest) {
  const overall = overallOf(days, count, latest);
  const turn = turnOf(count, latest);
  return turn && turn.direction !== overall.direction ? turn : overall;
}

/**
 * @param {import('./tally').Day[]} days Those up to today, oldest first.
 * @param {number} count How many sessions they have.
 */
export function overTime(days, count, today) {
  if (days.length === 0) return { past: null, course: [], trend: null, needsSupport: false };

  const range = { from: days[0].day, to: days.at(-1).day };
  const isRecent = daysIn({ from: range.to, to: today }) <= RECENT_DAYS;
  const latest = lastSessions(days, Math.max(...TURN.runs) + LONGEST_RUN);
  const hasTrend = count >= SESSIONS_FOR_TREND && daysIn(range) >= DAYS_FOR_TREND;
  const trend = hasTrend ? trendOf(days, count, latest) : null;
  const staysHigh =
    Math.round(periodOfRun(latest.slice(-SUPPORT.run)).averageAfter) >= SUPPORT.level;

  return {
    past: { ...range, sessions: count, isRecent },
    course: courseOf(days, count),
    trend,
    needsSupport:
      count >= SUPPORT.leastSessions && isRecent && (trend?.direction === 'stronger' || staysHigh),
  };
}
