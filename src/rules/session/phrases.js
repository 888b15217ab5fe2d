import { PHRASES } from '../../data/phrases';

/** A phrase of the context other than `previous`. `chance` is a number from 0 up to 1. */
export function pickPhrase(context, previous, chance) {
  const choices = PHRASES.filter((phrase) => phrase.context === context && phrase !== previous);
  return choices[Math.floor(chance * choices.length)];
}
