import { countOf } from './wording';
import { MAX_NOTE_LENGTH } from '../data/limits';

/** The length of a name or a note: Unicode code points, without the space around it. */
export const lengthOf = (text) => [...text.trim()].length;

export const tidyNote = (text) => text?.trim() || null;

/** What a field says about text that is past its limit, or null if it fits. */
export function lengthProblem(text, limit) {
  const excess = lengthOf(text) - limit;
  if (excess <= 0) return null;
  return `This is ${countOf(excess, 'character')} too long.`;
}

export const noteProblem = (note) => lengthProblem(note, MAX_NOTE_LENGTH);

export const utf8Size = (text) => new TextEncoder().encode(text).length;
