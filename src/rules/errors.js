import { RESTART_HINT } from '../data/messages';

/** An error whose message is written for the user. */
export class Refusal extends Error {}

/** A file that can't be imported. The message is the cause. */
export class UnreadableFile extends Refusal {}

/**
 * The device failed a call. The message tells the user why it may have, and `cause` is its own
 * error.
 */
export class DeviceFailure extends Error {}

/** Work that was not tried, since the launch read threw. */
export class WritesStopped extends DeviceFailure {
  constructor() {
    super(RESTART_HINT);
  }
}
