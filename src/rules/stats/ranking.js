import { EMOTION_IDS } from '../../data/emotions';

export const USES_TO_RANK = 3;

/** @typedef {{ copingId: string, uses: number, eased: number, averageRelief: number }} Rank */

const byUsesThenId = (a, b) => b.uses - a.uses || (a.copingId < b.copingId ? -1 : 1);

/** @returns {Rank[]} */
export const ranked = (copings) =>
  [...copings]
    .filter(([, { uses }]) => uses >= USES_TO_RANK)
    .map(([copingId, { uses, eased, relief }]) => ({
      copingId,
      uses,
      eased,
      averageRelief: relief / uses,
    }))
    .sort((a, b) => b.averageRelief - a.averageRelief || byUsesThenId(a, b));

function overAllFeelings(byEmotion) {
  const all = new Map();
  for (const copings of byEmotion) {
    copings.forEach(({ uses, eased, relief }, id) => {
      const total = all.get(id) ?? { uses: 0, eased: 0, relief: 0 };
      all.set(id, {
        uses: total.uses + uses,
        eased: total.eased + eased,
        relief: total.relief + relief,
      });
    });
  }
  return all;
}

/** @param {Map<string, import('./tally').Uses>[]} byEmotion In the order of the emotion list. */
export function rankCopings(byEmotion) {
  const all = overAllFeelings(byEmotion);
  return {
    ranking: ranked(all),
    rankingByEmotion: Object.fromEntries(EMOTION_IDS.map((id, at) => [id, ranked(byEmotion[at])])),
    unranked: [...all]
      .map(([copingId, { uses }]) => ({ copingId, uses }))
      .filter(({ uses }) => uses < USES_TO_RANK)
      .sort(byUsesThenId),
  };
}

/** @param {Rank} rank */
export const usuallyEased = ({ eased, uses }) => 2 * eased > uses;

/**
 * Where a ranking bar is full. It is fixed, so that the best of a poor lot does not look complete.
 */
export const rankingScale = (ranking) => (ranking[0]?.averageRelief > 50 ? 100 : 50);
