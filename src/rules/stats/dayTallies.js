import { reliefOf } from '../sessions';
import { dayOf } from '../time';
import { credit } from './tally';

/** A tally for each recorded day. Windows and streaks work from these, not from the records. */
export function tallyDays(sessions) {
  const days = new Map();
  for (const session of sessions) credit(days, dayOf(session.startedAt), reliefOf(session));
  return days;
}
