import { useState } from 'react';

import { SAVE_FAILED } from '../../data/messages';
import { messageOf } from '../../hooks/useTask';
import { previewImport } from '../../rules/backup/plans';
import { importedText, previewText } from '../../rules/backup/wording';
import { UnreadableFile } from '../../rules/errors';
import { yieldToUi } from '../../services/pacing';
import * as backups from '../../stores/backups';
import { ask } from '../../stores/dialogs';
import { readSavedData } from '../../stores/savedData';

const EXPORT_FAILED = "Couldn't export, try again";
const CHOICES = [
  { id: 'import-merge', label: 'Merge', kind: 'main' },
  { id: 'import-replace', label: 'Replace', kind: 'danger' },
  { id: 'cancel', label: 'Cancel', kind: 'quiet' },
];
const IMPORTS = {
  'import-merge': backups.mergeBackup,
  'import-replace': backups.replaceWithBackup,
};

/** Export and import, with what they are `busyWith` and the props of a Banner about the last one. */
export default function useBackup() {
  const [busyWith, setBusyWith] = useState(null);
  const [message, setMessage] = useState(null);

  async function whileBusy(label, work) {
    setBusyWith(label);
    try {
      await yieldToUi();
      return await work();
    } finally {
      setBusyWith(null);
    }
  }

  const reporting = (fallback, work) => async () => {
    setMessage(null);
    try {
      await work();
    } catch (error) {
      setMessage(
        error instanceof UnreadableFile
          ? { title: "This file can't be read", detail: error.message }
          : { title: messageOf(error, fallback) },
      );
    }
  };

  async function importFile() {
    // Not busy yet: a browser may never say that its picker was cancelled.
    const file = await backups.chooseBackup();
    if (!file) return;

    const backup = await whileBusy('Reading the file…', () => backups.openBackup(file));
    const local = await readSavedData().catch(() => null);
    const preview = previewText(backup, local && previewImport(local, backup));
    const store =
      IMPORTS[await ask({ title: 'Import this backup?', message: preview, choices: CHOICES })];
    if (!store) return;

    const plan = await whileBusy('Importing…', () => store(backup));
    setMessage({
      testID: 'import-done',
      icon: 'shield-check',
      title: 'Import finished',
      detail: importedText(plan),
    });
  }

  const exporting = (work) => reporting(EXPORT_FAILED, () => whileBusy('Exporting…', work));

  return {
    busyWith,
    message,
    handleExport: exporting(backups.exportBackup),
    handleExportSetAside: exporting(backups.exportSetAside),
    handleImport: reporting(SAVE_FAILED, importFile),
  };
}
