import { importedText, previewText } from '../../rules/backup/wording';
import { UnreadableFile, failureOf } from '../../rules/errors';
import {
  chooseBackup,
  discardBackup,
  mergeBackup,
  openBackup,
  previewBackup,
  replaceWithBackup,
} from '../../stores/backups';
import { ask, whileBusy } from '../../stores/dialogs';

const choicesFor = ({ merge, replace }) =>
  [
    !merge?.plan.tooLarge && { id: 'import-merge', label: 'Merge', kind: 'main' },
    !replace.plan.tooLarge && { id: 'import-replace', label: 'Replace', kind: 'danger' },
    { id: 'cancel', label: 'Cancel', kind: 'quiet' },
  ].filter(Boolean);
const IMPORTS = { 'import-merge': mergeBackup, 'import-replace': replaceWithBackup };

async function pickAndStore(isInView) {
  // Not busy yet: a browser may never say that its picker was cancelled.
  const file = await chooseBackup();
  if (!file) return null;
  // A picker can be slow to answer, and by then the user may be in a session.
  if (!isInView()) {
    discardBackup(file);
    return { title: 'Nothing was imported', detail: 'You left this page before the file arrived.' };
  }

  const [backup, preview] = await whileBusy('Reading the file…', async () => {
    const opened = await openBackup(file);
    return [opened, await previewBackup(opened)];
  });
  const store =
    IMPORTS[
      await ask({
        title: 'Import this backup?',
        message: previewText(backup, preview),
        choices: choicesFor(preview),
      })
    ];
  if (!store) return null;

  const plan = await whileBusy('Importing…', () => store(backup));
  return {
    testID: 'import-done',
    icon: 'shield-check',
    title: 'Import finished',
    detail: importedText(plan),
  };
}

/** The whole import. Resolves to the props of a Banner about it, or null if it was cancelled. */
export default function importBackup(isInView) {
  return pickAndStore(isInView).catch((error) =>
    error instanceof UnreadableFile
      ? { title: "This file can't be read", detail: error.message }
      : failureOf(error),
  );
}
