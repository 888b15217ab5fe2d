import { aHistory } from './histories';
import { disk } from './memoryStorage';
import { previewBackup, storeMerge, storeReplace } from '../../src/stores/backups';
import { savedData, openSavedData, replaceSavedData } from '../../src/stores/savedData';

export const FULL_NOTE = '長'.repeat(100);

/** With full notes, 2,700 sessions are just enough to need pages. */
export const aLongHistory = (seed = 1, count = 2700) =>
  aHistory(count, { seed, fields: { note: FULL_NOTE } });

export function shownData() {
  const { copings, sessions } = savedData.getState();
  return { copings, sessions };
}

/** Starts the app anew on whatever the disk holds, and returns the data that it shows. */
export async function relaunch() {
  disk.heal();
  await openSavedData();
  return shownData();
}

/** Leaves the app running on a disk that holds `data` as the app itself stores it. */
export async function launchWith(data) {
  disk.reset();
  await openSavedData();
  await replaceSavedData(data);
  await relaunch();
  disk.heal();
}

// Each makes the preview and then stores its plan, as the Import button does.
export const mergeBackup = async (backup) => storeMerge((await previewBackup(backup)).merge);
export const replaceWithBackup = async (backup) =>
  storeReplace((await previewBackup(backup)).replace);
