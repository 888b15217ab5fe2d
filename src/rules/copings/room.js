import { activeCopings, isFull } from './list';
import { MAX_ACTIVE_COPINGS } from '../../data/limits';

/** The manager's first line: how full the list is, and what can be done next. */
export function roomText(copings) {
  if (copings.length === 0)
    return 'No copings yet. A coping is a small thing that you do to feel better.';
  const next = isFull(copings) ? 'Archive one to add another.' : 'Tap one to edit it.';
  return `${activeCopings(copings).length} of ${MAX_ACTIVE_COPINGS} in use. ${next}`;
}
