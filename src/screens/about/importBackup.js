import { importedText, previewText } from '../../rules/backup/wording';
import { DeviceFailure, UnreadableFile } from '../../rules/errors';
import { failureOf } from '../../services/failures';
import { pickFile } from '../../services/files';
import {
  discardBackup,
  openBackup,
  previewBackup,
  storeMerge,
  storeReplace,
} from '../../stores/backups';
import { ask, whileBusy } from '../../stores/dialogs';

const CANCEL = { id: 'cancel', label: 'Cancel', kind: 'quiet' };

const waysOf = ({ merge, replace }) =>
  [
    { id: 'import-merge', label: 'Merge', kind: 'main', effect: merge, store: storeMerge },
    {
      id: 'import-replace',
      label: 'Replace',
      kind: 'danger',
      effect: replace,
      store: storeReplace,
    },
  ].filter(({ effect }) => effect && !effect.plan.tooLarge);

async function offer(backup, preview) {
  const ways = waysOf(preview);
  const answer = await ask({
    title: 'Import this backup?',
    message: previewText(backup, preview),
    choices: [...ways, CANCEL],
  });
  const way = ways.find(({ id }) => id === answer);
  if (!way) return null;

  await whileBusy('Importing…', () => way.store(way.effect));
  return {
    testID: 'import-done',
    icon: 'shield-check',
    title: 'Import finished',
    detail: importedText(way.effect.plan),
  };
}

async function pickAndOffer(isInView) {
  // Not busy yet: a browser may never say that its picker was cancelled.
  const file = await pickFile();
  if (!file) return null;
  // A picker can be slow to answer, and by then the user may be in a session.
  if (!isInView()) {
    await discardBackup(file);
    return { title: 'Nothing was imported', detail: 'You left this page before the file arrived.' };
  }

  const [backup, preview] = await whileBusy('Reading the file…', async () => {
    const opened = await openBackup(file);
    return [opened, await previewBackup(opened)];
  });
  return offer(backup, preview).catch(failureOf);
}

/** The whole import. Resolves to the props of a Banner about it, or null if it was cancelled. */
export default function importBackup(isInView) {
  return pickAndOffer(isInView).catch((error) =>
    error instanceof UnreadableFile || error instanceof DeviceFailure
      ? { title: "This file can't be read", detail: error.message }
      : failureOf(error, "Couldn't import, try again"),
  );
}
