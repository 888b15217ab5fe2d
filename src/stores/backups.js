import {
  changeSavedData,
  endDamageNotice,
  readSavedData,
  readSetAsideText,
  replaceSavedData,
  wipeSavedData,
} from './savedData';
import { backupPieces, readBackup, requireFileSize } from '../rules/backup/file';
import { previewImport } from '../rules/backup/preview';
import { isPlaceholder } from '../rules/copings/placeholders';
import { Refusal, WritesStopped } from '../rules/errors';
import { currentStamp, refreshZone } from '../services/clock';
import { reportIfFault } from '../services/failures';
import { clearCachedFiles } from '../services/files';

const fileName = (subject, extension) =>
  `${subject}-${currentStamp().slice(0, 19).replace('T', '-').replaceAll(':', '')}.${extension}`;

// Both exports give their file to `deliver`, and resolve to what it does.

export async function exportBackup(deliver) {
  const { copings, pages } = await readSavedData();
  const sessionRuns = pages.map(({ text }) => text);
  return deliver({
    name: fileName('coping-skills', 'json'),
    mimeType: 'application/json',
    pieces: backupPieces({ copings, sessionRuns, exportedAt: currentStamp() }),
  });
}

export const exportSetAside = async (deliver) =>
  deliver({
    name: fileName('coping-skills-damaged', 'txt'),
    mimeType: 'text/plain',
    pieces: [await readSetAsideText()],
  });

/** A copy that can't be removed now is swept at the next launch. */
export const discardBackup = (file) => file.discard().catch(reportIfFault);

/**
 * Reads a chosen file, and removes the picker's copy of it.
 * @param {import('../services/files').PickedFile} file
 */
export async function openBackup(file) {
  try {
    requireFileSize(file.size);
    const bytes = await file.readBytes();
    // A cloud drive may have given the size as 0.
    requireFileSize(bytes.byteLength);
    refreshZone();
    return await readBackup(bytes);
  } finally {
    await discardBackup(file);
  }
}

function nothingIfUnread(error) {
  if (error instanceof WritesStopped) return null;
  throw error;
}

export const previewBackup = async (backup) =>
  previewImport(await readSavedData().catch(nothingIfUnread), backup);

// Both imports store a plan from the preview.

/** @param {import('../rules/backup/preview').Effect} effect */
export async function storeMerge({ plan, local, sessions, copings }) {
  await changeSavedData((data) => {
    if (data.sessions === local.sessions && data.copings === local.copings) return plan;
    throw new Refusal('Your data has just changed. Please import the file again.');
  });
  // Which records were lost can't be known, but a coping with no name shows that something still is.
  const hasRestored = sessions.added + copings.added + copings.changed + copings.removed > 0;
  if (hasRestored && !plan.copings.some(isPlaceholder)) endDamageNotice();
}

/** @param {import('../rules/backup/preview').Effect} effect */
export const storeReplace = ({ plan }) => replaceSavedData(plan);

export async function deleteAllData() {
  await wipeSavedData();
  await clearCachedFiles();
}

export const sweepCachedFiles = () => clearCachedFiles().catch(reportIfFault);
