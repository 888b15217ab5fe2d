import {
  changeSavedData,
  endDamageNotice,
  readSavedData,
  readSetAsideText,
  replaceSavedData,
  wipeSavedData,
} from './savedData';
import { readBackup, requireFileSize, writeBackup } from '../rules/backup/file';
import { planMerge, planReplace, withinLimits } from '../rules/backup/plans';
import { previewImport } from '../rules/backup/preview';
import { isPlaceholder } from '../rules/copings/placeholders';
import { ExplainedError, UnreadableFile, explainAs } from '../rules/errors';
import { currentStamp, refreshZone } from '../services/clock';
import { clearCachedFiles, pickFile, shareFile } from '../services/files';

const fileName = (subject, extension) =>
  `${subject}-${currentStamp().slice(0, 19).replace('T', '-').replaceAll(':', '')}.${extension}`;

function tryToTidy(removeFiles) {
  try {
    removeFiles();
  } catch {
    // The next launch sweeps again.
  }
}

// Both exports give their file to `deliver`, and resolve to what it does.

export async function exportBackup(deliver = shareFile) {
  const { copings, pages } = await readSavedData();
  const contents = {
    copings,
    sessionRuns: pages.map(({ text }) => text),
    exportedAt: currentStamp(),
  };
  return deliver({
    name: fileName('coping-skills', 'json'),
    mimeType: 'application/json',
    fill: (append) => writeBackup(contents, append),
  });
}

export async function exportSetAside(deliver = shareFile) {
  const text = await readSetAsideText().catch(explainAs("The damaged data couldn't be read."));
  return deliver({
    name: fileName('coping-skills-damaged', 'txt'),
    mimeType: 'text/plain',
    fill: (append) => append(text),
  });
}

const cannotOpen = () => Promise.reject(new UnreadableFile('It could not be opened'));

/** The file that the user picks, or null if they cancel. */
export const chooseBackup = () => pickFile().catch(cannotOpen);

export const discardBackup = (file) => tryToTidy(file.discard);

/**
 * Reads a chosen file, and removes the picker's copy of it.
 * @param {import('../services/files').PickedFile} file
 */
export async function openBackup(file) {
  try {
    requireFileSize(file.size);
    const bytes = await file.readBytes().catch(cannotOpen);
    // A cloud drive may have given the size as 0.
    requireFileSize(bytes.byteLength);
    refreshZone();
    return await readBackup(bytes);
  } finally {
    discardBackup(file);
  }
}

export const previewBackup = async (backup) =>
  previewImport(await readSavedData().catch(() => null), backup);

// Both imports resolve to the plan that they stored.

export async function mergeBackup(backup) {
  const plan = await changeSavedData((local) => planMerge(local, backup).then(withinLimits));
  // Which records were lost can't be known, but a coping with no name shows that something still is.
  if (!plan.copings.some(isPlaceholder)) endDamageNotice();
  return plan;
}

export async function replaceWithBackup(backup) {
  const plan = withinLimits(await planReplace(backup));
  await replaceSavedData(plan);
  return plan;
}

export async function deleteAllData() {
  await wipeSavedData();
  try {
    clearCachedFiles();
  } catch {
    throw new ExplainedError(
      "Your data is deleted, but a copy made for an export or import isn't.",
    );
  }
}

export const sweepCachedFiles = () => tryToTidy(clearCachedFiles);
