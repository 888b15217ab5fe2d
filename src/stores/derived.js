// What is worked out from all the records. The screens share it, and none of it is stored.
import { savedData } from './savedData';
import { dealIntoMonths, newestFirst } from '../rules/recordMonths';
import { runningPass } from '../rules/runningPass';
import { prepareStats } from '../rules/stats';
import { tally } from '../rules/stats/tally';

const stats = runningPass(tally, prepareStats);
const months = runningPass(dealIntoMonths, (_, dealt) => newestFirst(dealt));

/** @returns {import('../rules/stats').Stats} */
export const statsOf = (sessions, now) => stats.resultFor(sessions)(now);

/** @returns {import('../rules/recordMonths').Month[]} Newest first. */
export const monthsOf = (sessions) => months.resultFor(sessions);

/** For after the launch read, so that no screen has to wait for a long history. */
export async function deriveAhead() {
  for (const pass of [stats, months]) await pass.runAhead(savedData.getState().sessions);
}
