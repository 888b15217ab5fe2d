// How days and times are written on screen.
import { dayOfMonth, monthOf, shiftDay, weekdayOf, yearOf } from './days';
import { hourOf } from './stamps';
import { MONTHS, WEEKDAYS } from '../../data/calendar';

export const monthName = (day) => MONTHS[monthOf(day) - 1];
export const shortMonthName = (day) => monthName(day).slice(0, 3);
export const shortDayText = (day, withYear) =>
  `${dayOfMonth(day)} ${shortMonthName(day)}${withYear ? ` ${yearOf(day)}` : ''}`;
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

export const monthText = (day) => `${monthName(day)} ${yearOf(day)}`;

const halfOfDay = (hour) => (hour % 24 < 12 ? ' AM' : ' PM');
const onDial = (hour) => hour % 12 || 12;
const padded = (hour) => String(hour % 24).padStart(2, '0');

/** "22:00" or "10 PM". */
export const hourText = (hour, is24Hour) =>
  is24Hour ? `${padded(hour)}:00` : `${onDial(hour)}${halfOfDay(hour)}`;

/** "22:00–23:00", "10–11 PM" or "11 PM–12 AM". */
export function hourSpanText(hour, is24Hour) {
  const isOneHalf = !is24Hour && halfOfDay(hour) === halfOfDay(hour + 1);
  return `${isOneHalf ? onDial(hour) : hourText(hour, is24Hour)}–${hourText(hour + 1, is24Hour)}`;
}

/** The time written in a stamp: "22:05" or "10:05 PM". */
export function clockText(stamp, is24Hour) {
  const hour = hourOf(stamp);
  const minutes = stamp.slice(14, 16);
  return is24Hour ? `${padded(hour)}:${minutes}` : `${onDial(hour)}:${minutes}${halfOfDay(hour)}`;
}
