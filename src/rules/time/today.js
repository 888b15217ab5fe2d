import { dayOfDate } from './days';
import { dayOf } from './stamps';

/** The device's date or, after flying west, the latest day on which a session has happened. */
export function todayOf(sessions, now) {
  let today = dayOfDate(now);
  for (const { startedAt } of sessions) {
    const day = dayOf(startedAt);
    if (day > today && Date.parse(startedAt) <= now.getTime()) today = day;
  }
  return today;
}
