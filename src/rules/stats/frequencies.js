import { EMOTION_IDS } from '../../data/emotions';
import { TRIGGER_IDS } from '../../data/triggers';

export const TAGS_FOR_PAIRS = 3;

const sum = (counts) => counts.reduce((total, count) => total + count, 0);

// The sort is stable, so equal counts stay in the order of the emotion and trigger lists.
const mostFrequent = (rows) =>
  rows.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);

/** The counts are by position in the emotion list and, for pairs, then in the trigger list. */
export function frequencies(emotionCounts, pairCounts) {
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
