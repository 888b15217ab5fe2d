import { emptySum } from './sums';
import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';
import { reliefOf } from '../records';
import { dayReader, hourOf } from '../time/stamps';

/** @typedef {{ uses: number, eased: number, relief: number }} Uses Those of one coping. */

const zeroes = (length) => new Array(length).fill(0);
const positionsIn = (ids) => new Map(ids.map((id, position) => [id, position]));
const EMOTION_AT = positionsIn(EMOTION_IDS);
const TRIGGER_AT = positionsIn(TRIGGER_IDS);

/** @returns {Uses} */
export const noUses = () => ({ uses: 0, eased: 0, relief: 0 });

function started(map, key, value) {
  map.set(key, value);
  return value;
}

/** `days` maps a day to its Sum. `copings` has, for each feeling, a map from an id to its Uses. */
const emptyTally = () => ({
  days: new Map(),
  copings: EMOTION_IDS.map(() => new Map()),
  hours: zeroes(24),
  emotions: zeroes(EMOTION_IDS.length),
  pairs: EMOTION_IDS.map(() => zeroes(TRIGGER_IDS.length)),
  taps: 0,
  calmed: 0,
});

/**
 * The one pass over the records, which adds them to `counts`. Every stat is worked out from these
 * counts, which do not depend on the time.
 */
export function tally(sessions, counts = emptyTally()) {
  const { days, copings, hours, emotions, pairs } = counts;
  const readDay = dayReader();
  let lastDay = null;
  let daySum = null;

  // Plain loops and few calls: Hermes has no JIT to inline them.
  for (let index = 0; index < sessions.length; index += 1) {
    const session = sessions[index];
    const { startedAt, before, triggerId, copingIds } = session;
    const relief = reliefOf(session);
    const eased = relief > 0 ? 1 : 0;
    const emotion = EMOTION_AT.get(session.emotionId);

    const day = readDay(startedAt);
    if (day !== lastDay) {
      daySum = days.get(day) ?? started(days, day, emptySum());
      lastDay = day;
    }
    daySum.sessions += 1;
    daySum.before += before;
    daySum.after += session.after;
    daySum.relief += relief;
    daySum.squares += before * before;

    counts.taps += session.tapCount;
    counts.calmed += eased;
    hours[hourOf(startedAt)] += 1;
    emotions[emotion] += 1;
    if (triggerId) pairs[emotion][TRIGGER_AT.get(triggerId)] += 1;

    for (let at = 0; at < copingIds.length; at += 1) {
      const id = copingIds[at];
      // A coping that is tried twice in a session is one use.
      if (at > 0 && copingIds.indexOf(id) < at) continue;
      const coping = copings[emotion].get(id) ?? started(copings[emotion], id, noUses());
      coping.uses += 1;
      coping.eased += eased;
      coping.relief += relief;
    }
  }
  return counts;
}
