import { reliefOf } from '../sessions';
import { averageRelief, credit } from './tally';

export const USES_TO_RANK = 3;

export function copingRanking(sessions) {
  const copings = new Map();
  for (const session of sessions) {
    session.copingIds.forEach((copingId, index, copingIds) => {
      const isRepeat = copingIds.indexOf(copingId) < index;
      if (!isRepeat) credit(copings, copingId, reliefOf(session));
    });
  }

  return [...copings]
    .map(([copingId, tally]) => ({
      copingId,
      uses: tally.sessions,
      averageRelief: averageRelief(tally),
    }))
    .filter(({ uses }) => uses >= USES_TO_RANK)
    .sort(
      (a, b) =>
        b.averageRelief - a.averageRelief || b.uses - a.uses || (a.copingId < b.copingId ? -1 : 1),
    );
}
