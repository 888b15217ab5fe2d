import { meanOf } from './tally';

export const USES_TO_RANK = 3;

const byUsesThenId = (a, b) => b.uses - a.uses || (a.copingId < b.copingId ? -1 : 1);

export function rankCopings(copings) {
  const all = [...copings].map(([copingId, sum]) => ({
    copingId,
    uses: sum.sessions,
    averageRelief: meanOf(sum, 'relief'),
  }));
  return {
    ranking: all
      .filter(({ uses }) => uses >= USES_TO_RANK)
      .sort((a, b) => b.averageRelief - a.averageRelief || byUsesThenId(a, b)),
    unranked: all
      .filter(({ uses }) => uses < USES_TO_RANK)
      .sort(byUsesThenId)
      .map(({ copingId, uses }) => ({ copingId, uses })),
  };
}

/** Where a ranking bar is full. It is fixed, so that the best of a poor lot does not look complete. */
export const rankingScale = (ranking) => (ranking[0]?.averageRelief > 50 ? 100 : 50);
