import { countOf } from './wording';
import { MAX_NOTE_LENGTH } from '../data/limits';

/** The length of a name or a note: Unicode code points, without the space around it. */
export const lengthOf = (text) => [...text.trim()].length;

export function hasLength(text, min, max) {
  // A code point is at most two units, so a huge text is known to be too long without counting.
  if (text.trim().length > 2 * max) return false;
  const length = lengthOf(text);
  return length >= min && length <= max;
}

export const tidyNote = (text) => text?.trim() || null;

/** What a field says about text that is past its limit, or null if it fits. */
export function lengthProblem(text, limit) {
  const excess = lengthOf(text) - limit;
  if (excess <= 0) return null;
  return `This is ${countOf(excess, 'character')} too long.`;
}

export const noteProblem = (note) => lengthProblem(note, MAX_NOTE_LENGTH);

export const utf8Size = (text) => new TextEncoder().encode(text).length;

/** Whether JSON.parse threw because of its text. Hermes gives a RangeError for deep nesting. */
export const isBadJson = ({ name }) => name === 'SyntaxError' || name === 'RangeError';

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * A user's text for showing among other words: on one line, and unable to reorder them. Browsers and
 * Android take a line's direction from its first letter, even an isolated one, so a mark goes first.
 */
export function inline(text) {
  const plain = text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return RIGHT_TO_LEFT.test(plain) ? `\u200e\u2068${plain}\u2069` : plain;
}
