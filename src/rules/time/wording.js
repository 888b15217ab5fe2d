// How days and times are written on screen.
import { dayOfMonth, monthOf, shiftDay, weekdayOf, yearOf } from './days';
import { MONTHS, WEEKDAYS } from '../../data/calendar';

const monthName = (day) => MONTHS[monthOf(day) - 1];
const shortDayText = (day) => `${dayOfMonth(day)} ${monthName(day).slice(0, 3)}`;
const dayText = (day) => `${WEEKDAYS[weekdayOf(day)]} ${dayOfMonth(day)} ${monthName(day)}`;

export const dateText = (day) => `${dayOfMonth(day)} ${monthName(day)} ${yearOf(day)}`;
export const fullDayText = (day) => `${dayText(day)} ${yearOf(day)}`;

export function dayHeading(day, today) {
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return yearOf(day) === yearOf(today) ? dayText(day) : fullDayText(day);
}

export function rangeText({ from, to }) {
  if (from === to) return shortDayText(to);
  const start = monthOf(from) === monthOf(to) ? `${dayOfMonth(from)}–` : `${shortDayText(from)} – `;
  return start + shortDayText(to);
}
