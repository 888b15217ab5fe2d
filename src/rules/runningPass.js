import { forEachRunPaced } from './pacing';

// Rows are never changed in place, so the same row has the same numbers.
const startsWith = (sessions, start) => start.every((row, index) => row === sessions[index]);

/**
 * A pass over the records that is remembered, so that a save only adds its own record to it.
 * @param {(sessions: object[], sum?: object) => object} add Adds to `sum`, or else to a new one.
 * @param {(sessions: object[], sum: object) => any} finish Makes a result that outlasts `sum`.
 */
export function runningPass(add, finish) {
  let last = null;
  // A screen that shows during the launch read asks for the result of no records.
  const hasRun = () => last?.sessions.length > 0;
  const finished = (sessions, sum) => ({ sessions, sum, result: finish(sessions, sum) });

  const sumOf = (sessions) =>
    last && startsWith(sessions, last.sessions)
      ? add(sessions.slice(last.sessions.length), last.sum)
      : add(sessions);

  return {
    resultFor(sessions) {
      if (last?.sessions !== sessions) last = finished(sessions, sumOf(sessions));
      return last.result;
    },
    /** Makes the first pass in slices, unless a result is asked for sooner. */
    async runAhead(sessions) {
      if (hasRun()) return;
      const sum = add([]);
      await forEachRunPaced(sessions, (run) => add(run, sum));
      if (!hasRun()) last = finished(sessions, sum);
    },
  };
}
