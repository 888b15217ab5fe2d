import { useState } from 'react';

import { yieldToUi } from '../rules/pacing';
import { failureOf } from '../services/failures';
import { shareFile } from '../services/files';
import { OFFERS_FOLDER, saveToFolder } from '../services/folders';
import { ask } from '../stores/dialogs';

const WHERE = {
  title: 'Where should the file go?',
  message: "To save it, choose or make a folder, such as Documents. Android won't allow Download.",
  choices: [
    { id: 'export-folder', label: 'Save to a folder', kind: 'main' },
    { id: 'export-share', label: 'Send to an app', kind: 'second' },
    { id: 'cancel', label: 'Cancel', kind: 'quiet' },
  ],
};

/** A share sheet does not tell whether the file was kept, so only a folder gets a message. */
async function deliver(file) {
  const way = OFFERS_FOLDER ? await ask(WHERE) : 'export-share';
  if (way === 'export-share') await shareFile(file);
  if (way !== 'export-folder' || !(await saveToFolder(file))) return null;
  return {
    testID: 'export-done',
    icon: 'shield-check',
    title: 'Saved in the folder you chose',
    detail: file.name,
  };
}

/**
 * Runs an export from stores/backups.js, without blocking the app: a share sheet can stay open for
 * long. `setOutcome` gets null at the start, and then null or the props of a Banner.
 */
export default function useExport(setOutcome) {
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(work) {
    setOutcome(null);
    setIsExporting(true);
    await yieldToUi();
    setOutcome(
      await work(deliver).catch((error) => failureOf(error, "Couldn't export, try again")),
    );
    setIsExporting(false);
  }

  return { runExport, isExporting };
}
