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

export function rangeText({ from, to }, withYear) {
  if (from === to) return shortDayText(to, withYear);
  const start = monthOf(from) === monthOf(to) ? `${dayOfMonth(from)}–` : `${shortDayText(from)} – `;
  return start + shortDayText(to, withYear);
}

export const monthText = (day) => `${monthName(day)} ${yearOf(day)}`;

const halfOfDay = (hour) => (hour % 24 < 12 ? ' AM' : ' PM');
const onDial = (hour) => hour % 12 || 12;
const padded = (hour) => String(hour % 24).padStart(2, '0');

/** "22:00" or "10 PM". */
export const hourText = (hour, is24Hour) =>
  is24Hour ? `${padded(hour)}:00` : `${onDial(hour)}${halfOfDay(hour)}`;

/** "between 22:00 and 23:00", "between 10 and 11 PM" or "between 11 PM and 12 AM". */
export function hourSpanText(hour, is24Hour) {
  const isOneHalf = !is24Hour && halfOfDay(hour) === halfOfDay(hour + 1);
  return `between ${isOneHalf ? onDial(hour) : hourText(hour, is24Hour)} and ${hourText(hour + 1, is24Hour)}`;
}

/** The time written in a stamp: "22:05" or "10:05 PM". */
export function clockText(stamp, is24Hour) {
  const hour = hourOf(stamp);
  const minutes = stamp.slice(14, 16);
  return is24Hour ? `${padded(hour)}:${minutes}` : `${onDial(hour)}:${minutes}${halfOfDay(hour)}`;
}
