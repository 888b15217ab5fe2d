import { useState } from 'react';

import { failureOf } from '../rules/errors';
import { yieldToUi } from '../rules/pacing';

/**
 * Runs an export for a screen, without blocking the app: a share sheet can stay open for long.
 * `setOutcome` gets null at the start, and the props of a Banner if it fails.
 */
export default function useExport(setOutcome) {
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(work) {
    setOutcome(null);
    setIsExporting(true);
    await yieldToUi();
    await work().catch((error) => setOutcome(failureOf(error, "Couldn't export, try again")));
    setIsExporting(false);
  }

  return { runExport, isExporting };
}
