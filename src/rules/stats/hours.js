import { hourOf } from '../time';

export function timeOfDay(sessions) {
  const hours = new Array(24).fill(0);
  for (const { startedAt } of sessions) hours[hourOf(startedAt)] += 1;
  return hours;
}
