// An error is a Refusal, a DeviceFailure or else a fault: a mistake in the app's own code.
import { APP_FAULT, SAVE_FAILED } from '../data/messages';
import { DeviceFailure, Refusal } from '../rules/errors';

/**
 * @typedef {{ title: string, detail?: string, cause?: Error }} Failure What a Banner says of an
 * error.
 */

/** Awaits a call to the device, and nothing else. If it fails, the user is told `words`. */
export async function onDevice(words, call) {
  try {
    return await call();
  } catch (cause) {
    throw new DeviceFailure(words, { cause });
  }
}

/** For a `catch` after which the app goes on. A fault is logged in development, and fails a test. */
export function reportIfFault(error) {
  const isFault = !(error instanceof Refusal || error instanceof DeviceFailure);
  // eslint-disable-next-line no-console -- A release logs nothing.
  if (isFault && __DEV__) console.error(error);
}

/** @returns {Failure} A refusal's own words, or else `title` over the likely cause. */
export function failureOf(error, title = SAVE_FAILED) {
  reportIfFault(error);
  if (error instanceof Refusal) return { title: error.message };
  return {
    title,
    detail: error instanceof DeviceFailure ? error.message : APP_FAULT,
    cause: error,
  };
}
