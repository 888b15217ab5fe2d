// The first card of Stats: the averages, the trend and the chart of weeks.
import { daysIn, yearOf } from '../../time/days';
import { rangeText, shortDayText } from '../../time/wording';
import { countOf, levelText } from '../../wording';
import { DAYS_FOR_TREND, SESSIONS_PER_HALF } from '../trend';

// Each says "over the weeks", since the title above it is about the change within a session.
const VERDICTS = {
  milder: 'Feelings got milder over the weeks',
  stronger: 'Feelings got stronger over the weeks',
  unclear: 'No clear change over the weeks',
};

/** Someone who stopped in an earlier year is told which. */
const needsYear = ({ timeline, today }) => yearOf(timeline.whole.to) !== yearOf(today);

/** "from 65% to 42%". @param {import('..').Averages} averages */
export const levelsText = ({ averageBefore, averageAfter }) =>
  `from ${levelText(averageBefore)}% to ${levelText(averageAfter)}%`;

/** What comes before "from 65% to 42%" in the card's title. */
export const overviewOpening = ({ totalSessions }) =>
  totalSessions === 1 ? 'Your one session went' : 'On average you go';

function needText(stats) {
  const { timeline } = stats;
  if (!timeline || daysIn(timeline.whole) < DAYS_FOR_TREND)
    return `it needs ${2 * SESSIONS_PER_HALF} recent sessions, spread over ${DAYS_FOR_TREND / 7} weeks or more.`;
  const [earlier, later] = [timeline.earlier, timeline.later].map((half) =>
    rangeText(half, needsYear(stats)),
  );
  return `it needs ${SESSIONS_PER_HALF} sessions in each half of this time (${earlier}, and ${later}).`;
}

/** One sentence, which reads "`verdict`: `reason`". Nothing else says milder or stronger. */
export function trendText(stats) {
  const { trend, timeline } = stats;
  if (!trend) return { verdict: 'No trend yet', reason: needText(stats) };
  const [earlier, later] = ['earlier', 'later'].map(
    (half) =>
      `${levelText(trend[half].averageBefore)}% (${rangeText(timeline[half], needsYear(stats))})`,
  );
  return {
    verdict: VERDICTS[trend.direction],
    reason: `on average, sessions began at ${earlier}, later at ${later}.`,
  };
}

/** A word for someone whose numbers are hard to read, or null. */
export function careText({ trend, averageBefore, averageAfter, calmSessions, totalSessions }) {
  if (totalSessions === 0) return 'Each week will show here, whatever it brings.';
  if (trend?.direction === 'stronger')
    return "Hard stretches happen, and they aren't your fault. If this one lasts, it may help to talk to someone.";
  if (Math.round(averageAfter) >= Math.round(averageBefore) || 2 * calmSessions < totalSessions)
    return "Some feelings take longer to ease. That isn't your fault, and noticing them still counts.";
  return null;
}

/** The days at the two ends of the chart. A single week has one label. */
export function chartEnds(stats) {
  const { whole } = stats.timeline;
  if (stats.weeks.length === 1) return [rangeText(whole, needsYear(stats))];
  return [shortDayText(whole.from), shortDayText(whole.to, needsYear(stats))];
}

/** The chart, for a screen reader. */
export function weeksInWords(stats) {
  const lines = stats.weeks.map((week, index) => {
    const dates = rangeText(stats.timeline.weeks[index], needsYear(stats));
    return week.sessions > 0
      ? `${dates}: ${countOf(week.sessions, 'session')}, ${levelsText(week)}.`
      : `${dates}: no sessions.`;
  });
  return `Average before and after, week by week. ${lines.join(' ')}`;
}
