import { MAX_NAME_LENGTH } from '../../data/limits';
import { inline, lengthProblem } from '../text';

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]/;
// The last two draw nothing, and yet are neither space nor ignorable.
const UNSEEN = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]/gu;
const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu;

const showsNothing = (name) => name.replace(UNSEEN, '') === '';

/** A name as the screens show it. An imported one may hold anything. */
export const shownName = ({ name }) => (showsNothing(name) ? 'Unnamed coping' : inline(name));

export const copingNames = ({ copingIds }, copingsById) =>
  copingIds.map((id) => shownName(copingsById.get(id))).join(', ');

/** Equal for names that a user would take for the same. */
export const nameKey = (name) =>
  name.replace(IGNORABLE, '').replace(/\s+/g, ' ').trim().normalize('NFC').toLowerCase();

/** Another coping with this one's name: an active one if there is one. */
export function namesakeOf({ id, name }, copings) {
  const key = nameKey(name);
  const namesakes = copings.filter((other) => other.id !== id && nameKey(other.name) === key);
  return namesakes.find(({ archived }) => !archived) ?? namesakes[0];
}

/** Why the coping can't have its name, or null. A name that is already stored may always stay. */
export function nameProblem(coping, copings) {
  const name = coping.name.trim();
  if (copings.some((stored) => stored.id === coping.id && stored.name === name)) return null;

  if (showsNothing(name)) return 'Give it a name.';
  if (LINE_BREAKS.test(name)) return 'Keep the name to one line.';
  const namesake = namesakeOf(coping, copings);
  if (!namesake) return lengthProblem(name, MAX_NAME_LENGTH);
  return namesake.archived
    ? 'You have an archived coping with this name.'
    : 'You already have a coping with this name.';
}
