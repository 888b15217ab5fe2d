import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';
import { reliefOf } from '../records';
import { dayOf, hourOf } from '../time/stamps';

/** @typedef {{ sessions: number, before: number, after: number, relief: number }} Sum */

const zeroes = (length) => new Array(length).fill(0);
const positionsIn = (ids) => new Map(ids.map((id, position) => [id, position]));
const EMOTION_AT = positionsIn(EMOTION_IDS);
const TRIGGER_AT = positionsIn(TRIGGER_IDS);

/** @returns {Sum} */
export const emptySum = () => ({ sessions: 0, before: 0, after: 0, relief: 0 });

export const meanOf = (sum, field) => (sum.sessions > 0 ? sum[field] / sum.sessions : null);

export const averagesOf = (sum) => ({
  averageBefore: meanOf(sum, 'before'),
  averageAfter: meanOf(sum, 'after'),
  averageRelief: meanOf(sum, 'relief'),
});

export function addSum(total, { sessions, before, after, relief }) {
  total.sessions += sessions;
  total.before += before;
  total.after += after;
  total.relief += relief;
}

function started(sums, key) {
  const sum = emptySum();
  sums.set(key, sum);
  return sum;
}

/**
 * The one pass over the records. Every stat is worked out from these counts, which do not depend
 * on the time. `days` and `copings` map to a Sum.
 */
export function tally(sessions) {
  const days = new Map();
  const copings = new Map();
  const hours = zeroes(24);
  const emotions = zeroes(EMOTION_IDS.length);
  const pairs = EMOTION_IDS.map(() => zeroes(TRIGGER_IDS.length));
  let taps = 0;
  let calmed = 0;
  let lastDay = null;
  let daySum = null;

  // Plain loops and few calls: Hermes has no JIT to inline them.
  for (let index = 0; index < sessions.length; index += 1) {
    const session = sessions[index];
    const { startedAt, triggerId, copingIds } = session;
    const relief = reliefOf(session);
    const day = dayOf(startedAt);
    const emotion = EMOTION_AT.get(session.emotionId);

    if (day !== lastDay) daySum = days.get(day) ?? started(days, day);
    lastDay = day;
    daySum.sessions += 1;
    daySum.before += session.before;
    daySum.after += session.after;
    daySum.relief += relief;

    taps += session.tapCount;
    if (relief > 0) calmed += 1;
    hours[hourOf(startedAt)] += 1;
    emotions[emotion] += 1;
    if (triggerId) pairs[emotion][TRIGGER_AT.get(triggerId)] += 1;

    for (let at = 0; at < copingIds.length; at += 1) {
      const id = copingIds[at];
      // A coping that is tried twice in a session is one use.
      if (at > 0 && copingIds.indexOf(id) < at) continue;
      const copingSum = copings.get(id) ?? started(copings, id);
      copingSum.sessions += 1;
      copingSum.relief += relief;
    }
  }
  return { days, copings, hours, emotions, pairs, taps, calmed };
}
