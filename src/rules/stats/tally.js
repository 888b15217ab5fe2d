import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';
import { reliefOf } from '../records';
import { emptySum } from './sums';
import { dayReader, hourOf } from '../time/stamps';

/**
 * @typedef {object} Uses Those of one coping, for one feeling.
 * @property {number} uses
 * @property {number} relief
 * @property {number} drop Like `relief`, but a rise counts against it.
 * @property {number} eased
 * @property {number} easedLast How many of those that eased had it as their last coping.
 */

/**
 * @typedef {import('./sums').Sum & { day: number, rows: import('../schema').Session[] }} Day
 *
 * @typedef {object} Tally The counts that every stat is worked out from. None depends on the time.
 * @property {import('./sums').Sum} all
 * @property {Day[]} days Oldest first if `isInOrder`.
 * @property {boolean} isInOrder
 * @property {Map<number, Day>} byDay
 * @property {Map<string, Uses>[]} copings These three are by position in the list of feelings.
 * @property {number[]} emotions
 * @property {number[][]} pairs And then in the list of triggers.
 * @property {number[]} hours
 * @property {number} taps
 * @property {number} calmed
 */

const zeroes = (length) => new Array(length).fill(0);
const positionsIn = (ids) => new Map(ids.map((id, position) => [id, position]));
const EMOTION_AT = positionsIn(EMOTION_IDS);
const TRIGGER_AT = positionsIn(TRIGGER_IDS);

const emptyTally = () => ({
  all: emptySum(),
  days: [],
  isInOrder: true,
  byDay: new Map(),
  copings: EMOTION_IDS.map(() => new Map()),
  emotions: zeroes(EMOTION_IDS.length),
  pairs: EMOTION_IDS.map(() => zeroes(TRIGGER_IDS.length)),
  hours: zeroes(24),
  taps: 0,
  calmed: 0,
});

function startDay(counts, day) {
  const { days, byDay } = counts;
  if (days.length > 0 && day < days[days.length - 1].day) counts.isInOrder = false;
  const started = { day, rows: [], sessions: 0, before: 0, after: 0, relief: 0 };
  days.push(started);
  byDay.set(day, started);
  return started;
}

function startUses(copings, id) {
  const started = { uses: 0, relief: 0, drop: 0, eased: 0, easedLast: 0 };
  copings.set(id, started);
  return started;
}

/**
 * The one pass over the records, which adds them to `counts`.
 * @returns {Tally}
 */
export function tally(sessions, counts = emptyTally()) {
  const { all, byDay, copings, hours, emotions, pairs } = counts;
  const readDay = dayReader();
  let current = null;
  all.sessions += sessions.length;

  // Plain loops and few calls: Hermes has no JIT to inline them.
  for (let index = 0; index < sessions.length; index += 1) {
    const session = sessions[index];
    const { startedAt, before, after, triggerId, copingIds } = session;
    const relief = reliefOf(session);
    const eased = relief > 0 ? 1 : 0;
    const emotion = EMOTION_AT.get(session.emotionId);

    const day = readDay(startedAt);
    if (day !== current?.day) current = byDay.get(day) ?? startDay(counts, day);
    current.rows.push(session);
    current.sessions += 1;
    current.before += before;
    current.after += after;
    current.relief += relief;

    all.before += before;
    all.after += after;
    all.relief += relief;
    counts.taps += session.tapCount;
    counts.calmed += eased;
    hours[hourOf(startedAt)] += 1;
    emotions[emotion] += 1;
    if (triggerId) pairs[emotion][TRIGGER_AT.get(triggerId)] += 1;

    const last = copingIds.length - 1;
    for (let at = last; at >= 0; at -= 1) {
      const id = copingIds[at];
      // A coping that is tried twice in a session is one use.
      if (at < last && copingIds.lastIndexOf(id) > at) continue;
      const coping = copings[emotion].get(id) ?? startUses(copings[emotion], id);
      coping.uses += 1;
      coping.relief += relief;
      coping.drop += before - after;
      coping.eased += eased;
      if (at === last) coping.easedLast += eased;
    }
  }
  return counts;
}

/**
 * Oldest first. An object lists whole-number keys in order, and on Hermes that is quicker than a
 * sort.
 */
export const daysInOrder = ({ days, isInOrder, byDay }) =>
  isInOrder ? days : Object.values(Object.fromEntries(byDay));
