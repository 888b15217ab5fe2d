import { toStamp } from '../rules/time/stamps';

// Hermes remembers the time zone's offset for 32 spans of time, and never hears that the zone has
// changed. Asking about twice as many other times, a month apart, pushes all of those out.
const PROBES = 64;
const MONTH_MS = 30 * 86_400_000;

/** Makes dates follow the zone that the phone is in now, also after a flight with the app open. */
export function refreshZone() {
  const instant = Date.now();
  for (let months = PROBES; months > 0; months -= 1)
    new Date(instant - months * MONTH_MS).getHours();
}

export function currentStamp() {
  refreshZone();
  return toStamp(new Date(Date.now()));
}
