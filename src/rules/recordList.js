// The Records list: newest recorded day first, and within a day the latest instant first.
// Sorting a long history would hold a phone for many frames, so sessions are only dealt into months,
// and a month is sorted when one of its rows is first asked for.
import { dayOfMonth, firstOfMonth } from './time/days';
import { dayOf } from './time/stamps';

/**
 * @typedef {object} ListRow
 * @property {import('./schema').Session} session
 * @property {number} day
 * @property {boolean} startsDay It has the day's heading over it.
 * @property {number} offset From the top of the list.
 * @property {number} length Its height, heading included.
 */

/**
 * @typedef {object} ListMonth
 * @property {number} firstDay The 1st of the month.
 * @property {number} index That of its first row.
 * @property {number} offset
 * @property {number} length
 */

function dealIntoMonths(sessions, { heading, rowOf }) {
  const months = new Map();
  let month = null;
  let lastDay = null;

  for (let index = 0; index < sessions.length; index += 1) {
    const session = sessions[index];
    const day = dayOf(session.startedAt);
    if (day !== lastDay) {
      const firstDay = firstOfMonth(day);
      if (!months.has(firstDay))
        months.set(firstDay, { firstDay, sessions: [], hasDay: [], length: 0 });
      month = months.get(firstDay);
      if (!month.hasDay[dayOfMonth(day)]) month.length += heading;
      month.hasDay[dayOfMonth(day)] = true;
      lastDay = day;
    }
    month.sessions.push(session);
    month.length += rowOf(session);
  }
  return [...months.values()].sort((a, b) => b.firstDay - a.firstDay);
}

function rowsOf(month, { heading, rowOf }) {
  const rows = month.sessions
    .map((session) => ({
      session,
      day: dayOf(session.startedAt),
      instant: Date.parse(session.startedAt),
    }))
    .sort((a, b) => b.day - a.day || b.instant - a.instant);

  let { offset } = month;
  return rows.map(({ session, day }, index) => {
    const startsDay = day !== rows[index - 1]?.day;
    const length = rowOf(session) + (startsDay ? heading : 0);
    offset += length;
    return { session, day, startsDay, offset: offset - length, length };
  });
}

/**
 * @param {{ heading: number, rowOf: (session: object) => number }} heights
 * @returns {{ count: number, months: ListMonth[], rowAt: (index: number) => ListRow,
 *   monthAt: (offset: number) => ListMonth }}
 */
export function listRecords(sessions, heights) {
  const months = dealIntoMonths(sessions, heights);
  months.forEach((month, at) => {
    const newer = months[at - 1];
    month.index = newer ? newer.index + newer.sessions.length : 0;
    month.offset = newer ? newer.offset + newer.length : 0;
  });

  function rowAt(index) {
    const month = months.find((each) => index < each.index + each.sessions.length);
    month.rows ??= rowsOf(month, heights);
    return month.rows[index - month.index];
  }

  const monthAt = (offset) =>
    months.find((each) => offset < each.offset + each.length) ?? months.at(-1);

  return { count: sessions.length, months, rowAt, monthAt };
}
