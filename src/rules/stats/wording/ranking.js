import { shownName } from '../../copings/names';
import { feelingName, listText, nounFor, numberText } from '../../wording';
import { USES_TO_RANK, usuallyEased } from '../ranking';

/** "eased 4 of 5". @param {import('../ranking').Rank} rank */
export const easedText = ({ eased, uses }) => `eased ${numberText(eased)} of ${numberText(uses)}`;

/** It goes by the ranking over all feelings, so that the chips under it never move. */
export function rankingTitle(ranking) {
  if (ranking.length > 0 && !ranking.some(usuallyEased)) return 'What you have tried';
  // One coping alone is not the best of anything.
  return ranking.length === 1 ? 'Ranked so far' : 'What helps most';
}

/** Why a ranking is empty, or that nothing in it has eased. `emotionId` is null for all feelings. */
export function rankingNote(ranking, emotionId) {
  if (ranking.length === 0) {
    const where = emotionId ? ` for ${feelingName(emotionId)}` : '';
    return `Try a coping ${USES_TO_RANK} times${where} to rank it`;
  }
  if (ranking.some(({ eased }) => eased > 0)) return null;
  const feeling = emotionId ? `your ${feelingName(emotionId)}` : 'a feeling';
  return `${nounFor(ranking.length, "This hasn't", "These haven't")} eased ${feeling} so far. Another coping may suit you better.`;
}

/** Names the active copings that have been tried but not ranked, or null if there are none. */
export function unrankedText(unranked, copingsById) {
  const parts = [];
  for (let tries = 1; tries < USES_TO_RANK; tries += 1) {
    const names = unranked
      .filter(({ uses }) => USES_TO_RANK - uses === tries)
      .map(({ copingId }) => copingsById.get(copingId))
      .filter(({ archived }) => !archived)
      .map(shownName);
    if (names.length > 0)
      parts.push(
        `${listText(names)} ${nounFor(names.length, 'needs', 'need')} ${tries} more ${nounFor(tries, 'try', 'tries')}.`,
      );
  }
  return parts.length > 0 ? `Not ranked yet: ${parts.join(' ')}` : null;
}
