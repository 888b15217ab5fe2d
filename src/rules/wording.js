// How numbers are written on screen.

export const NO_VALUE = '—';

const tenths = (average) => Math.round(average * 10);

/** A whole number with separators, so that 1,940 does not read as a year. */
export const numberText = (number) =>
  Number.isFinite(number) ? String(number).replace(/\B(?=(\d{3})+$)/g, ',') : NO_VALUE;

export const nounFor = (count, one, many = `${one}s`) => (count === 1 ? one : many);
export const countOf = (count, one, many) => `${numberText(count)} ${nounFor(count, one, many)}`;

export const averageText = (average) =>
  average === null ? NO_VALUE : (tenths(average) / 10).toFixed(1);

/** Whether an average relief shows as more than 0.0. */
export const hasHelped = (average) => tenths(average ?? 0) > 0;

/** A whole percent that says 0% or 100% only when that is exact. */
export function percentText(part, whole) {
  if (whole === 0) return NO_VALUE;
  const rounded = Math.round((part * 100) / whole);
  const isExact = part === 0 || part === whole;
  return `${isExact ? rounded : Math.min(99, Math.max(1, rounded))}%`;
}

const signed = (difference, text) =>
  difference === 0 ? 'same' : `${difference > 0 ? '+' : '−'}${text}`;

export const countChangeText = (now, earlier) => signed(now - earlier, Math.abs(now - earlier));

/** The difference of the averages as shown, so that it can be checked by eye. */
export function averageChangeText(now, earlier) {
  if (now === null || earlier === null) return NO_VALUE;
  const difference = tenths(now) - tenths(earlier);
  return signed(difference, averageText(Math.abs(difference) / 10));
}

export const copingNames = ({ copingIds }, copingsById) =>
  copingIds.map((id) => copingsById.get(id).name).join(', ');
