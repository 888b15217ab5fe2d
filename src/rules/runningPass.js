import { forEachRunPaced } from './pacing';

// Rows are never changed in place, so the same row has the same numbers.
const startsWith = (sessions, start) => start.every((row, index) => row === sessions[index]);

/**
 * A pass over the records that is remembered, so that a save only adds its own record to it. A sum
 * holds until the next is asked for.
 * @param {(sessions: object[], sum?: object) => object} add Adds to `sum`, or else to a new one.
 */
export function runningPass(add) {
  let [seen, sum] = [[], add([])];

  return {
    sumOf(sessions) {
      if (sessions !== seen)
        sum = startsWith(sessions, seen) ? add(sessions.slice(seen.length), sum) : add(sessions);
      seen = sessions;
      return sum;
    },
    /** Makes a whole pass in slices, if one is needed, so that `sumOf` finds it made. */
    async runAhead(sessions) {
      if (seen.length > 0 && startsWith(sessions, seen)) return;
      const [before, ahead] = [seen, add([])];
      await forEachRunPaced(sessions, (run) => add(run, ahead));
      // A screen that shows during the launch read asks for the sum of no records.
      if (seen === before || seen.length === 0) [seen, sum] = [sessions, ahead];
    },
  };
}
