// The sentences of a session that depend on its numbers.
import { hasGrown, isHeavy, isStillStrong } from '../../data/phrases/when';
import { easedText } from '../stats/wording/ranking';
import { feelingName } from '../wording';

/** The line over Coping pick's main button. @param {import('../stats/ranking').Rank} rank */
export const trackRecordText = (rank, emotionId) =>
  `Your ${feelingName(emotionId)} ${easedText(rank)} times with this.`;

/**
 * Pofu's second sentence on Result, for a feeling that is still strong or has grown heavy, or null.
 */
export function supportText(session) {
  if (isStillStrong(session))
    return 'If it stays this strong, someone you trust or a professional can help.';
  const hasGrownHeavy = hasGrown(session) && isHeavy(session);
  return hasGrownHeavy ? 'If it keeps growing, it may help to talk to someone you trust.' : null;
}
