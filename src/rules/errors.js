import { RESTART_HINT, SAVE_FAILED, SPACE_HINT } from '../data/messages';

/** An error whose message is written for the user. */
export class Refusal extends Error {}

/** A file that can't be imported. The message is the cause. */
export class UnreadableFile extends Refusal {}

/** A failure that is not from a plain write. The message tells the user its likely cause. */
export class ExplainedError extends Error {}

/** Work that was not tried, since the launch read threw. */
export class WritesStopped extends ExplainedError {
  constructor() {
    super(RESTART_HINT);
  }
}

/** For `catch`: gives this cause to an error that has no words for the user. */
export const explainAs = (cause) => (error) =>
  Promise.reject(error instanceof Refusal ? error : new ExplainedError(cause));

/** @typedef {{ title: string, detail?: string }} Failure What a Banner says about an error. */

/** @returns {Failure} A refusal's own words, or else `title` over the likely cause. */
export function failureOf(error, title = SAVE_FAILED) {
  if (error instanceof Refusal) return { title: error.message };
  return { title, detail: error instanceof ExplainedError ? error.message : SPACE_HINT };
}
