import { useState } from 'react';

import useSavedData from './useSavedData';
import { failureOf } from '../services/failures';
import { savedData } from '../stores/savedData';

/**
 * Runs changes to the copings. `run(task)` resolves to whether it worked. If not, `error` says why
 * until the copings next change, wherever that happens: then the reason may no longer hold.
 */
export default function useCopingTask() {
  const [failure, setFailure] = useState(null);
  const copings = useSavedData((saved) => saved.copings);

  async function run(task) {
    setFailure(null);
    try {
      await task();
      return true;
    } catch (cause) {
      setFailure({ error: failureOf(cause), copings: savedData.getState().copings });
      return false;
    }
  }

  return { run, error: failure?.copings === copings ? failure.error : null };
}
