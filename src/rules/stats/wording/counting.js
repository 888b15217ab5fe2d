import { unrankedText } from './ranking';
import { USES_TO_RANK } from '../ranking';
import { RELIEF_PER_WORRY } from '../totals';

/** "How these are counted": every footnote of Stats, in the order of its cards. */
export const countingNotes = ({ unranked }, copingsById) =>
  [
    'The chart runs through your sessions in order, so a break leaves no gap. Each dot averages an equal share of them.',
    'The trend compares how strong feelings were before coping, and names only a clear change.',
    `Relief is the points by which a feeling fell in a session. A rise counts as 0. A session eased if it ended lower than it began, and ${RELIEF_PER_WORRY} points of relief count as one worry cleared.`,
    `A coping is ranked after ${USES_TO_RANK} uses. Copings tried in one session share its relief: each is credited with all of it.`,
    unrankedText(unranked, copingsById),
    'Triggers count only the sessions that have a tag, and each bar is a share of those.',
    'A streak is days in a row with a session. Nothing is lost when one ends.',
  ].filter(Boolean);
