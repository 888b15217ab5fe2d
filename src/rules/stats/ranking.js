import { averageRelief } from './tally';

export const USES_TO_RANK = 3;

export function copingRanking(copings) {
  return [...copings]
    .map(([copingId, sum]) => ({
      copingId,
      uses: sum.sessions,
      averageRelief: averageRelief(sum),
    }))
    .filter(({ uses }) => uses >= USES_TO_RANK)
    .sort(
      (a, b) =>
        b.averageRelief - a.averageRelief || b.uses - a.uses || (a.copingId < b.copingId ? -1 : 1),
    );
}
