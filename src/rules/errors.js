import { SAVE_FAILED } from '../data/messages';

/** An error whose message is written for the user. */
export class Refusal extends Error {}

/** A file that can't be imported. The message is the cause. */
export class UnreadableFile extends Refusal {}

export const messageOf = (error, fallback = SAVE_FAILED) =>
  error instanceof Refusal ? error.message : fallback;
