import { useState } from 'react';

import { SAVE_FAILED } from '../data/messages';
import { Refusal } from '../rules/errors';

export const messageOf = (error, fallback = SAVE_FAILED) =>
  error instanceof Refusal ? error.message : fallback;

/** Runs writes for a screen. `run(task)` resolves to whether it worked; if not, `error` says why. */
export default function useTask() {
  const [error, setError] = useState(null);

  async function run(task) {
    setError(null);
    try {
      await task();
      return true;
    } catch (cause) {
      setError(messageOf(cause));
      return false;
    }
  }

  return { run, error };
}
