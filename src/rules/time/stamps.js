import { formatRFC3339 } from 'date-fns/formatRFC3339';

import { isRealDay } from './days';

const DATE = /[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const HOUR = /(?:[01]\d|2[0-3])/.source;
const SIXTY = /[0-5]\d/.source;
const STAMP = new RegExp(`^${DATE}T${HOUR}:${SIXTY}:${SIXTY}\\.\\d{3}[+-]${HOUR}:${SIXTY}$`);
const ISO_TIME =
  /^(.{10})[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d{1,30}))?)?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/i;

/** A time as the app writes it: `2027-01-05T23:59:00.000+09:00`. */
export const toStamp = (date) => formatRFC3339(date, { fractionDigits: 3 }).replace('Z', '+00:00');

/** Any ISO date and time as a stamp, or null. One without an offset gets the device's. */
export function readStamp(text) {
  if (isStamp(text)) return text;

  const parts = ISO_TIME.exec(text);
  if (!parts) return null;
  const [, date, clock, seconds = '00', fraction = '', utc = '', hours, minutes = '00'] = parts;
  const wallClock = `${date}T${clock}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  if (!isStamp(`${wallClock}+00:00`)) return null;

  const stamp = hours
    ? `${wallClock}${hours}:${minutes}`
    : toStamp(new Date(wallClock + utc.toUpperCase()));
  return isStamp(stamp) ? stamp : null;
}

const isStamp = (text) => STAMP.test(text) && isRealDay(dayOf(text));

/** The day written in a stamp, as in days.js. */
export const dayOf = (stamp) =>
  parseInt(stamp.slice(0, 4) + stamp.slice(5, 7) + stamp.slice(8, 10), 10);

/** A dayOf for a pass over many stamps. It reads a date only when it differs from the last. */
export function dayReader() {
  let date = null;
  let day = null;
  return (stamp) => {
    if (date === null || !stamp.startsWith(date)) {
      date = stamp.slice(0, 10);
      day = dayOf(date);
    }
    return day;
  };
}

const ZERO = '0'.charCodeAt(0);

export const hourOf = (stamp) => 10 * (stamp.charCodeAt(11) - ZERO) + stamp.charCodeAt(12) - ZERO;
