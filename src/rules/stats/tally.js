import { emptySum } from './sums';
import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';
import { reliefOf } from '../records';
import { dayOf, hourOf } from '../time/stamps';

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

/**
 * The one pass over the records. Every stat is worked out from these counts, which do not depend
 * on the time. `days` maps to a Sum. `copings` has, for each feeling, a map from an id to its Uses.
 */
export function tally(sessions) {
  const days = new Map();
  const copings = EMOTION_IDS.map(() => new Map());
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
    const { startedAt, before, triggerId, copingIds } = session;
    const relief = reliefOf(session);
    const eased = relief > 0 ? 1 : 0;
    const day = dayOf(startedAt);
    const emotion = EMOTION_AT.get(session.emotionId);

    if (day !== lastDay) daySum = days.get(day) ?? started(days, day, emptySum());
    lastDay = day;
    daySum.sessions += 1;
    daySum.before += before;
    daySum.after += session.after;
    daySum.relief += relief;
    daySum.squares += before * before;

    taps += session.tapCount;
    calmed += eased;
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
  return { days, copings, hours, emotions, pairs, taps, calmed };
}
