import { EMOTION_IDS } from '../../data/emotions';
import { ranked } from '../stats/ranking';

/**
 * A coping that was followed by another can't take the credit, and a big rise outweighs small
 * drops.
 */
const hasHelped = ({ uses, drop, easedLast }) => drop > 0 && 2 * easedLast > uses;

/**
 * The coping that the main button of Coping pick starts, or null.
 * @param {import('../stats/tally').Tally} counts
 * @param {import('../schema').Coping[]} untried The active ones that this session has not tried.
 * @returns {{ coping: import('../schema').Coping, rank?: import('../stats/ranking').Rank } | null}
 */
export function suggestedCoping(counts, emotionId, untried) {
  const uses = counts.copings[EMOTION_IDS.indexOf(emotionId)];
  const ranking = ranked(uses);
  for (const rank of ranking) {
    const coping = untried.find(({ id }) => id === rank.copingId);
    if (coping && hasHelped(uses.get(coping.id))) return { coping, rank };
  }

  const isRanked = ({ id }) => ranking.some(({ copingId }) => copingId === id);
  const coping = untried.find((each) => each.guideType === 'breathe' && !isRanked(each));
  return coping ? { coping } : null;
}
