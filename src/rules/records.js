import { dayOf } from './time/stamps';

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export const reliefOf = ({ before, after }) => Math.max(0, before - after);

/** Newest recorded day first, and within a day the latest instant first. */
export const newestFirst = (sessions) =>
  [...sessions].sort(
    (a, b) =>
      dayOf(b.startedAt) - dayOf(a.startedAt) || Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );
