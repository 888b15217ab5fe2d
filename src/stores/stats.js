import { prepareStats } from '../rules/stats';

const prepared = new WeakMap();

/**
 * Coping pick, Result and Stats share one pass over the records for each change to them.
 * @returns {import('../rules/stats').Stats}
 */
export function statsOf(sessions, now) {
  if (!prepared.has(sessions)) prepared.set(sessions, prepareStats(sessions));
  return prepared.get(sessions)(now);
}
