import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';
import { reliefOf } from '../records';
import { dayOf, hourOf } from '../time/stamps';

const zeroes = (length) => new Array(length).fill(0);

function credit(sums, key, relief) {
  const sum = sums.get(key);
  if (sum) {
    sum.sessions += 1;
    sum.relief += relief;
  } else {
    sums.set(key, { sessions: 1, relief });
  }
}

export const averageRelief = ({ sessions, relief }) => (sessions > 0 ? relief / sessions : null);

/**
 * The one pass over the records. Every stat is worked out from these counts.
 * `days` and `copings` map to `{ sessions, relief }`.
 */
export function tally(sessions, deviceDay) {
  const counts = {
    sessions: sessions.length,
    taps: 0,
    relief: 0,
    calmed: 0,
    days: new Map(),
    copings: new Map(),
    hours: zeroes(24),
    emotions: zeroes(EMOTION_IDS.length),
    pairs: EMOTION_IDS.map(() => zeroes(TRIGGER_IDS.length)),
    // Dated after the device's day, by a flight west or a wrong clock.
    ahead: [],
  };

  sessions.forEach((session) => {
    const { startedAt, emotionId, triggerId, copingIds } = session;
    const relief = reliefOf(session);
    const day = dayOf(startedAt);
    const emotion = EMOTION_IDS.indexOf(emotionId);

    counts.taps += session.tapCount;
    counts.relief += relief;
    if (relief > 0) counts.calmed += 1;
    credit(counts.days, day, relief);
    counts.hours[hourOf(startedAt)] += 1;
    counts.emotions[emotion] += 1;
    if (triggerId) counts.pairs[emotion][TRIGGER_IDS.indexOf(triggerId)] += 1;
    if (day > deviceDay) counts.ahead.push(session);

    // A coping that is stacked twice in a session is one use.
    for (let index = 0; index < copingIds.length; index += 1) {
      if (copingIds.indexOf(copingIds[index]) === index)
        credit(counts.copings, copingIds[index], relief);
    }
  });
  return counts;
}
