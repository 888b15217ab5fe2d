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
    /** Makes the first pass in slices, unless the sum is asked for sooner. */
    async runAhead(sessions) {
      if (seen.length > 0) return;
      const ahead = add([]);
      await forEachRunPaced(sessions, (run) => add(run, ahead));
      if (seen.length === 0) [seen, sum] = [sessions, ahead];
    },
  };
}
