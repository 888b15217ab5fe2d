// How numbers and days are written on screen.
import { formatDay, shiftDay } from './days';

export const NO_VALUE = '—';

const yearOf = (day) => Math.floor(day / 10000);
const tenths = (average) => Math.round(average * 10);

export const nounFor = (count, one, many = `${one}s`) => (count === 1 ? one : many);
export const countOf = (count, one, many) => `${count} ${nounFor(count, one, many)}`;

export const averageText = (average) =>
  average === null ? NO_VALUE : (tenths(average) / 10).toFixed(1);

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

export function dayHeading(day, today) {
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return formatDay(day, yearOf(day) === yearOf(today) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function rangeText({ from, to }) {
  const end = formatDay(to, 'd MMM');
  if (from === to) return end;
  const isOneMonth = Math.floor(from / 100) === Math.floor(to / 100);
  return isOneMonth ? `${from % 100}–${end}` : `${formatDay(from, 'd MMM')} – ${end}`;
}

// A hidden list may still hold a session for a moment after a wipe has taken its copings.
export const copingNames = ({ copingIds }, copingsById) =>
  copingIds.map((id) => copingsById.get(id)?.name).join(', ');
