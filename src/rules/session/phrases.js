import { PHRASES } from '../../data/phrases';

/** The phrases of a context. Those of Result need the `session`, and have to be true of it. */
export const phrasesFor = (context, session) =>
  PHRASES.filter((phrase) => phrase.context === context && (phrase.isTrueOf?.(session) ?? true));

/** One of them other than `previous`. `chance` is a number from 0 up to 1. */
export function pickPhrase(context, previous, chance, session) {
  const choices = phrasesFor(context, session).filter((phrase) => phrase !== previous);
  return choices[Math.floor(chance * choices.length)];
}
