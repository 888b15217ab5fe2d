import { activeCopings, putCoping, restoreCoping } from './list';
import { namesakeOf } from './names';
import { SUGGESTIONS } from '../../data/suggestions';

// With fewer active copings than this, Coping pick offers ideas.
const ENOUGH_COPINGS = 5;

/** An idea is taken while an active coping has its guide or its name. */
export function isTaken(suggestion, copings) {
  const active = activeCopings(copings);
  return (
    active.some(({ guideType }) => guideType === suggestion.guideType) ||
    Boolean(namesakeOf(suggestion, active))
  );
}

export const openSuggestions = (copings) =>
  SUGGESTIONS.filter((suggestion) => !isTaken(suggestion, copings));

export const suggestionsOnPick = (copings) =>
  activeCopings(copings).length < ENOUGH_COPINGS ? openSuggestions(copings) : [];

/** Brings back an archived coping of the same name, so that its history stays in one place. */
export function takeSuggestion(copings, suggestion) {
  const namesake = namesakeOf(suggestion, copings);
  return namesake ? restoreCoping(copings, namesake.id) : putCoping(copings, suggestion);
}
