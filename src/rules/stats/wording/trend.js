// The first card of Stats. Nothing else on that screen says "milder" or "stronger".
import { daysIn, yearOf } from '../../time/days';
import { shortDayText } from '../../time/wording';
import { changeText, countOf, listText, numberText } from '../../wording';
import { DAYS_FOR_TREND, SESSIONS_FOR_TREND } from '../trend';

/** @param {import('..').Stats} stats */
export function verdictText({ trend, past }) {
  if (!trend) return 'No trend yet';
  const { kind, direction } = trend;
  if (direction === 'unclear') return "No clear change, and that's okay";
  if (kind === 'overall') return `Your feelings have got ${direction}`;
  return past.isRecent
    ? `Recently your feelings have been ${direction}`
    : `Your most recent feelings were ${direction}`;
}

/** What a trend still needs, or null if there is one. */
export function needText({ trend, past }) {
  if (trend) return null;
  const missing = SESSIONS_FOR_TREND - (past?.sessions ?? 0);
  const needs = [
    missing > 0 && countOf(missing, 'more session'),
    !(past && daysIn(past) >= DAYS_FOR_TREND) &&
      `${DAYS_FOR_TREND} days from first session to last`,
  ];
  return `It needs ${listText(needs.filter(Boolean))}.`;
}

/**
 * @returns {{ label: string, period: import('..').Averages }[]} The two runs, or else all sessions.
 */
export function runsOf(stats) {
  const { trend, totalSessions } = stats;
  if (!trend) {
    const label =
      totalSessions === 1 ? 'your one session' : `average of ${numberText(totalSessions)} sessions`;
    return [{ label, period: stats }];
  }
  const { kind, earlier, later } = trend;
  return [
    {
      label:
        kind === 'turn'
          ? `${earlier.sessions} earlier sessions`
          : `first ${earlier.sessions} sessions`,
      period: earlier,
    },
    { label: `last ${later.sessions} sessions`, period: later },
  ];
}

/** The dates at the two ends of the chart. A single day has one. */
export const chartDates = ({ past: { from, to }, today }) =>
  [...new Set([from, to])].map((day) => shortDayText(day, yearOf(day) !== yearOf(today)));

/** The chart, for a screen reader. */
export function courseInWords(stats) {
  const ends = [stats.course[0], stats.course.at(-1)];
  const [first, last] = ends.map((mark) => changeText(mark.averageBefore, mark.averageAfter));
  const dates = chartDates(stats).join(' to ');
  return stats.course.length === 1
    ? `A chart of one session, on ${dates}, which went ${first}.`
    : `A chart of your sessions, ${dates}: the earliest went ${first}, and the latest ${last}.`;
}
