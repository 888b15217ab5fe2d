import {
  changeSavedData,
  readSavedData,
  readSetAsideText,
  replaceSavedData,
  wipeSavedData,
} from './savedData';
import { readBackup, requireFileSize, writeBackup } from '../rules/backup/file';
import { planMerge, planReplace, requireWithinLimits } from '../rules/backup/plans';
import { UnreadableFile } from '../rules/errors';
import { currentStamp, refreshZone } from '../services/clock';
import { clearCachedFiles, pickFile, shareFile } from '../services/files';
import { forEachPaced } from '../services/pacing';

const fileName = (subject, extension) =>
  `${subject}-${currentStamp().slice(0, 19).replace('T', '-').replaceAll(':', '')}.${extension}`;

function tryToTidy(removeFiles) {
  try {
    removeFiles();
  } catch {
    // The next launch sweeps again.
  }
}

export async function exportBackup() {
  const text = writeBackup(await readSavedData(), currentStamp());
  await shareFile({ name: fileName('coping-skills', 'json'), mimeType: 'application/json', text });
}

export async function exportSetAside() {
  const text = await readSetAsideText();
  await shareFile({ name: fileName('coping-skills-damaged', 'txt'), mimeType: 'text/plain', text });
}

const cannotOpen = () => Promise.reject(new UnreadableFile('It could not be opened'));

/** The file that the user picks, or null if they cancel. */
export const chooseBackup = () => pickFile().catch(cannotOpen);

/** Reads a chosen file, and removes the picker's copy of it. */
export async function openBackup(file) {
  try {
    requireFileSize(file.size);
    const bytes = await file.readBytes().catch(cannotOpen);
    // A cloud drive may have given the size as 0.
    requireFileSize(bytes.byteLength);
    refreshZone();
    return await readBackup(bytes, forEachPaced);
  } finally {
    tryToTidy(file.discard);
  }
}

// Both imports resolve to the plan that they stored.

export async function mergeBackup(backup) {
  // After a failed read this refuses with the cause, where a write would only fail.
  await readSavedData();
  return changeSavedData((local) => {
    const plan = planMerge(local, backup);
    requireWithinLimits(plan);
    return plan;
  });
}

export async function replaceWithBackup(backup) {
  const plan = planReplace(backup);
  requireWithinLimits(plan);
  await replaceSavedData(plan);
  return plan;
}

export async function deleteAllData() {
  await wipeSavedData();
  clearCachedFiles();
}

export const sweepCachedFiles = () => tryToTidy(clearCachedFiles);
