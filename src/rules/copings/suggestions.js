import { activeCopings, putCoping, restoreCoping } from './list';
import { namesakeOf } from './names';
import { SUGGESTIONS } from '../../data/suggestions';

/** @typedef {import('../schema').Coping} Coping */

// With fewer active copings than this, Coping pick offers ideas.
const ENOUGH_COPINGS = 5;

/** An idea is taken while an active coping has its guide or its name. */
function isTaken(suggestion, copings) {
  const active = activeCopings(copings);
  return (
    active.some(({ guideType }) => guideType === suggestion.guideType) ||
    Boolean(namesakeOf(suggestion, active))
  );
}

export const openSuggestions = (copings) =>
  SUGGESTIONS.filter((suggestion) => !isTaken(suggestion, copings));

/**
 * What Coping pick offers once the ideas in `pressed` have been taken on it. Those stay among the
 * ideas, so that nothing moves under a finger.
 * @returns {{ rows: Coping[], ideas: { suggestion: object, coping?: Coping }[] }}
 */
export function choicesOnPick(copings, pressed) {
  const active = activeCopings(copings);
  const copingOf = (suggestion) =>
    pressed.includes(suggestion) ? namesakeOf(suggestion, active) : undefined;
  const taken = pressed.map(copingOf);
  const earlier = active.filter((coping) => !taken.includes(coping));
  const offered = earlier.length < ENOUGH_COPINGS ? openSuggestions(earlier) : [];

  const ideas = offered.map((suggestion) => ({ suggestion, coping: copingOf(suggestion) }));
  const rows = active.filter((coping) => !ideas.some((idea) => idea.coping === coping));
  return { rows, ideas };
}

/** An archived coping of the idea's name comes back with the idea's guide, and keeps its history. */
export function takeSuggestion(copings, suggestion) {
  const namesake = namesakeOf(suggestion, copings);
  if (!namesake) return putCoping(copings, suggestion);
  if (!namesake.archived) return copings;
  const { guideType } = suggestion;
  return putCoping(restoreCoping(copings, namesake.id), { ...namesake, guideType });
}
