import { periodOf, sumOver } from './sums';
import { daysIn, latestDay, shiftDay } from '../time/days';

const MOST_WEEKS = 12;
export const DAYS_FOR_TREND = 14;
export const SESSIONS_PER_HALF = 4;
const LEAST_CHANGE = 5;
const STANDARD_ERRORS = 2;

/** @typedef {import('../time/days').Range} Range */
/** @typedef {{ whole: Range, weeks: Range[], earlier: Range, later: Range }} Timeline */

/** It ends on the last recorded day, so someone who has stopped still has one. @returns {?Timeline} */
function timelineOf(days, today) {
  const last = latestDay(days, today);
  if (last === null) return null;
  let first = shiftDay(last, 1 - 7 * MOST_WEEKS);
  while (!days.has(first)) first = shiftDay(first, 1);

  const whole = { from: first, to: last };
  const half = Math.floor(daysIn(whole) / 2);
  const weeks = [];
  for (let to = last; to >= first; to = shiftDay(to, -7))
    weeks.unshift({ from: shiftDay(to, -6), to });
  return {
    whole,
    weeks,
    earlier: { from: first, to: shiftDay(first, half - 1) },
    later: { from: shiftDay(last, 1 - half), to: last },
  };
}

/** The squared standard error of the mean of `before`. */
const squaredError = ({ sessions, before, squares }) =>
  (sessions * squares - before * before) / (sessions * sessions * (sessions - 1));

/** A change counts if it is large enough to matter, and too large to be put down to chance. */
function directionOf(earlier, later) {
  const [from, to] = [earlier, later].map(({ before, sessions }) => before / sessions);
  const isLarge = Math.abs(Math.round(to) - Math.round(from)) >= LEAST_CHANGE;
  const isSure =
    (to - from) ** 2 >= STANDARD_ERRORS ** 2 * (squaredError(earlier) + squaredError(later));
  if (!isLarge || !isSure) return 'unclear';
  return to < from ? 'milder' : 'stronger';
}

function trendOf(days, timeline) {
  const [earlier, later] = [timeline.earlier, timeline.later].map((half) => sumOver(days, half));
  if (daysIn(timeline.whole) < DAYS_FOR_TREND) return null;
  if (Math.min(earlier.sessions, later.sessions) < SESSIONS_PER_HALF) return null;
  return {
    direction: directionOf(earlier, later),
    earlier: periodOf(earlier),
    later: periodOf(later),
  };
}

/** How strongly feelings start over time. Relief would mislead: a milder one leaves less to relieve. */
export function overTime(days, today) {
  const timeline = timelineOf(days, today);
  return {
    timeline,
    weeks: timeline?.weeks.map((week) => periodOf(sumOver(days, week))) ?? [],
    trend: timeline && trendOf(days, timeline),
  };
}
