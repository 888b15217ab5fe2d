import { firstOfMonth } from './time/days';
import { dayReader } from './time/stamps';

/**
 * @typedef {object} Month
 * @property {number} firstDay Its 1st.
 * @property {import('./schema').Session[]} sessions In the order saved.
 * @property {number} days How many of its days have a session.
 * @property {number} notes How many of its sessions have a note.
 * @property {number} tags And how many a tag.
 */

const emptyMonth = (firstDay) => ({
  firstDay,
  sessions: [],
  hasDay: [],
  days: 0,
  notes: 0,
  tags: 0,
});

/** Adds the sessions to `months`, a map from a month's 1st. */
export function dealIntoMonths(sessions, months = new Map()) {
  const readDay = dayReader();
  let month = null;
  let lastDay = null;

  for (let index = 0; index < sessions.length; index += 1) {
    const session = sessions[index];
    const day = readDay(session.startedAt);
    if (day !== lastDay) {
      const firstDay = firstOfMonth(day);
      if (!months.has(firstDay)) months.set(firstDay, emptyMonth(firstDay));
      month = months.get(firstDay);
      if (!month.hasDay[day - firstDay]) month.days += 1;
      month.hasDay[day - firstDay] = true;
      lastDay = day;
    }
    month.sessions.push(session);
    if (session.note) month.notes += 1;
    if (session.triggerId) month.tags += 1;
  }
  return months;
}

/** @returns {Month[]} Copies, which more dealing leaves as they are. */
export const newestFirst = (months) =>
  [...months.values()]
    .map(({ hasDay, ...month }) => ({ ...month, sessions: month.sessions.slice() }))
    .sort((a, b) => b.firstDay - a.firstDay);
