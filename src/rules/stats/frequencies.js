import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';

export const TAGS_FOR_PAIRS = 3;

const zeroes = (ids) => ids.map(() => 0);
const sum = (counts) => counts.reduce((total, count) => total + count, 0);

// The sort is stable, so equal counts stay in the order of the emotion and trigger lists.
const mostFrequent = (rows) =>
  rows.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);

export function frequencies(sessions) {
  const emotionCounts = zeroes(EMOTION_IDS);
  const pairCounts = EMOTION_IDS.map(() => zeroes(TRIGGER_IDS));
  for (const { emotionId, triggerId } of sessions) {
    const emotion = EMOTION_IDS.indexOf(emotionId);
    emotionCounts[emotion] += 1;
    if (triggerId) pairCounts[emotion][TRIGGER_IDS.indexOf(triggerId)] += 1;
  }

  const taggedSessions = sum(pairCounts.flat());
  const emotions = EMOTION_IDS.map((emotionId, emotion) => ({
    emotionId,
    count: emotionCounts[emotion],
  }));
  const triggers = TRIGGER_IDS.map((triggerId, trigger) => ({
    triggerId,
    count: sum(pairCounts.map((counts) => counts[trigger])),
  }));
  const pairs = EMOTION_IDS.flatMap((emotionId, emotion) =>
    TRIGGER_IDS.map((triggerId, trigger) => ({
      emotionId,
      triggerId,
      count: pairCounts[emotion][trigger],
    })),
  );

  return {
    taggedSessions,
    emotions: mostFrequent(emotions),
    triggers: mostFrequent(triggers),
    pairs: taggedSessions >= TAGS_FOR_PAIRS ? mostFrequent(pairs) : [],
  };
}
