import { prepareStats } from '../rules/stats';
import { tally } from '../rules/stats/tally';

let last = null;

// Rows are never changed in place, so the same row has the same numbers.
const startsWith = (sessions, start) => start.every((row, index) => row === sessions[index]);

function prepare(sessions) {
  const counts =
    last && startsWith(sessions, last.sessions)
      ? tally(sessions.slice(last.sessions.length), last.counts)
      : tally(sessions);
  return { sessions, counts, statsAt: prepareStats(sessions, counts) };
}

/**
 * Coping pick, Result and Stats share one pass over the records, and a save only adds to it.
 * @returns {import('../rules/stats').Stats}
 */
export function statsOf(sessions, now) {
  if (last?.sessions !== sessions) last = prepare(sessions);
  return last.statsAt(now);
}
