// The Records list: newest recorded day first, and within a day the latest instant first.
// Sorting a long history would hold a phone for many frames, so sessions are only dealt into months,
// and a month is sorted when one of its rows is first asked for.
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

/**
 * @typedef {{ row: number, heading: number, note: number, tag: number }} Heights That of a plain
 *   row, and what each of the others adds to it.
 */

const heightOf = ({ rows, days, notes, tags }, { row, heading, note, tag }) =>
  rows * row + days * heading + notes * note + tags * tag;

function rowsOf(month, heights) {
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
    const days = startsDay ? 1 : 0;
    const notes = session.note ? 1 : 0;
    const tags = session.triggerId ? 1 : 0;
    const length = heightOf({ rows: 1, days, notes, tags }, heights);
    offset += length;
    return { session, day, startsDay, offset: offset - length, length };
  });
}

/**
 * @param {import('./recordMonths').Month[]} dealt Newest first.
 * @param {Heights} heights
 * @returns {{ count: number, months: ListMonth[], rowAt: (index: number) => ListRow,
 *   monthAt: (offset: number) => ListMonth }}
 */
export function listRecords(dealt, heights) {
  let count = 0;
  let end = 0;
  const months = dealt.map(({ firstDay, sessions, days, notes, tags }) => {
    const length = heightOf({ rows: sessions.length, days, notes, tags }, heights);
    const month = { firstDay, sessions, length, index: count, offset: end };
    count += sessions.length;
    end += length;
    return month;
  });

  function rowAt(index) {
    const month = months.find((each) => index < each.index + each.sessions.length);
    month.rows ??= rowsOf(month, heights);
    return month.rows[index - month.index];
  }

  const monthAt = (offset) =>
    months.find((each) => offset < each.offset + each.length) ?? months.at(-1);

  return { count, months, rowAt, monthAt };
}
