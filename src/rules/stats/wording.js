// The sentences on Stats. Each is made from the numbers as they are shown beside it.
import { shownName } from '../copings/names';
import { hourSpanText, hourText, monthName } from '../time/wording';
import { countOf, hasHelped, levelText, listText, nounFor } from '../wording';
import { USES_TO_RANK, rankingScale } from './ranking';

const SESSIONS_TO_COMPARE = 3;
const TIES_TO_NAME = 3;

/** @param {import('.').Stats} stats With at least one session. */
export function overviewText({ totalSessions, averageBefore, averageAfter }) {
  const [before, after] = [averageBefore, averageAfter].map(levelText);
  if (totalSessions === 1) {
    return before === after
      ? `Your one session stayed at ${before}%`
      : `Your one session went from ${before}% to ${after}%`;
  }
  return before === after
    ? `On average you start and end at ${before}%`
    : `On average you go from ${before}% to ${after}%`;
}

/** How strongly feelings started. Relief would mislead: a milder feeling leaves less to relieve. */
function comparison(now, earlier) {
  if (Math.min(now.sessions, earlier.sessions) < SESSIONS_TO_COMPARE) return null;
  const difference = Math.round(now.averageBefore) - Math.round(earlier.averageBefore);
  if (difference === 0) return 'just as strong as';
  return `${countOf(Math.abs(difference), 'point')} ${difference < 0 ? 'milder' : 'stronger'} than`;
}

export function weekChangeText({ last7Days, previous7Days }) {
  const change = comparison(last7Days, previous7Days);
  return change
    ? `Feelings started ${change} in the 7 days before.`
    : 'There is too little to compare these two weeks.';
}

export function monthChangeText({ thisMonth, lastMonth, windows }) {
  const change = comparison(thisMonth, lastMonth);
  return change
    ? `So far this month, feelings started ${change} in ${monthName(windows.lastMonth.from)}.`
    : 'There is too little to compare these two months.';
}

/** The title of the ranking, and the line under it. */
export function rankingHeading(ranking) {
  if (ranking.length > 0 && !hasHelped(ranking[0].averageRelief)) {
    return {
      title: 'What you have tried',
      detail:
        "No real relief from these yet. That isn't your fault, and another coping may suit you better.",
    };
  }
  // One coping alone is not the best of anything.
  return {
    title: ranking.length === 1 ? 'Ranked so far' : 'What helps most',
    detail: `Average relief, in points. A full bar is ${rankingScale(ranking)}.`,
  };
}

/** Names the active copings that have been tried but not ranked, or null if there are none. */
export function unrankedText(unranked, copingsById) {
  const parts = [];
  for (let tries = 1; tries < USES_TO_RANK; tries += 1) {
    const names = unranked
      .filter(({ uses }) => USES_TO_RANK - uses === tries)
      .map(({ copingId }) => copingsById.get(copingId))
      .filter(({ archived }) => !archived)
      .map(shownName);
    if (names.length > 0)
      parts.push(
        `${listText(names)} ${nounFor(names.length, 'needs', 'need')} ${tries} more ${nounFor(tries, 'try', 'tries')}.`,
      );
  }
  return parts.length > 0 ? `Not ranked yet: ${parts.join(' ')}` : null;
}

export function busiestHours(hours) {
  const most = Math.max(...hours);
  return hours.flatMap((count, hour) => (count > 0 && count === most ? hour : []));
}

/** `hours` has at least one session. */
export function busiestText(hours, is24Hour) {
  const busiest = busiestHours(hours);
  const count = countOf(hours[busiest[0]], 'session');
  if (busiest.length === 1) {
    const span = hourSpanText(busiest[0], is24Hour);
    return hours[busiest[0]] === 1
      ? `Your one session began ${span}.`
      : `Most often ${span}, with ${count}.`;
  }
  const which =
    busiest.length > TIES_TO_NAME
      ? `${busiest.length} hours`
      : `The ${listText(busiest.map((hour) => hourText(hour, is24Hour)))} hours`;
  return `${which} are tied, with ${count} each.`;
}

/** The time-of-day chart, for a screen reader. */
export const hoursInWords = (hours, is24Hour) =>
  `Sessions by hour. ${hours.flatMap((count, hour) => (count > 0 ? `${countOf(count, 'session')} ${hourSpanText(hour, is24Hour)}.` : [])).join(' ')}`;
