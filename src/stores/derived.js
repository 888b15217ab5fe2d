// What is worked out from all the records. The screens share it, and none of it is stored.
import { savedData } from './savedData';
import { yieldToUi } from '../rules/pacing';
import { dealIntoMonths, newestFirst } from '../rules/recordMonths';
import { runningPass } from '../rules/runningPass';
import { tally } from '../rules/stats/tally';

const counts = runningPass(tally);
const months = runningPass(dealIntoMonths);

/** @returns {import('../rules/stats/tally').Tally} To be read at once, and not kept. */
export const tallyOf = counts.sumOf;

/** @returns {import('../rules/recordMonths').Month[]} Newest first. */
export const monthsOf = (sessions) => newestFirst(months.sumOf(sessions));

/** Brings both up to date in slices, so that no screen has to wait for a long history. */
export async function deriveAhead() {
  for (const pass of [counts, months]) {
    await yieldToUi();
    await pass.runAhead(savedData.getState().sessions);
  }
}

/** Does so after each change of the records, until the returned function is called. */
export const keepDerived = () =>
  savedData.subscribe(({ sessions }, previous) => sessions !== previous.sessions && deriveAhead());
