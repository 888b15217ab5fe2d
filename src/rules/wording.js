// How numbers are written on screen.
import { EMOTION_BY_ID } from '../data/emotions';

export const NO_VALUE = '—';

/** A whole number with separators, so that 1,940 does not read as a year. */
export const numberText = (number) =>
  Number.isFinite(number) ? String(number).replace(/\B(?=(\d{3})+$)/g, ',') : NO_VALUE;

export const nounFor = (count, one, many = `${one}s`) => (count === 1 ? one : many);
export const countOf = (count, one, many) => `${numberText(count)} ${nounFor(count, one, many)}`;

export const averageText = (average) =>
  average === null ? NO_VALUE : (Math.round(average * 10) / 10).toFixed(1);

/** A whole percent that says 0% or 100% only when that is exact. */
export function percentText(part, whole) {
  if (whole === 0) return NO_VALUE;
  const rounded = Math.round((part * 100) / whole);
  const isExact = part === 0 || part === whole;
  return `${isExact ? rounded : Math.min(99, Math.max(1, rounded))}%`;
}

/** An average level, as a whole number. */
export const levelText = (average) => (average === null ? NO_VALUE : String(Math.round(average)));

/** "A", "A and B" or "A, B and C". */
export const listText = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

/** "from 65% to 42%", of two levels or two averages. */
export const changeText = (before, after) => `from ${levelText(before)}% to ${levelText(after)}%`;

export const feelingName = (emotionId) => EMOTION_BY_ID[emotionId].label.toLowerCase();
