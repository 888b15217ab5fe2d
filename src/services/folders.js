// Saving a file to a folder that the user picks.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { onDevice, reportIfFault } from './failures';
import { SPACE_HINT } from '../data/messages';

/** Android's share sheet may offer no place on the phone itself. */
export const OFFERS_FOLDER = Platform.OS === 'android';

// If Android recreates the activity behind the picker, or ends the app, the picker never answers.
// This empty file outlasts both. An export goes ahead even where it can't be made.
const withMark = (use) =>
  onDevice(SPACE_HINT, () => use(new File(Paths.cache, 'picking-folder'))).catch(reportIfFault);

const takeMark = () =>
  withMark((mark) => {
    if (!mark.exists) return false;
    mark.delete();
    return true;
  });

/** For when the app mounts: whether a picker was open that will now never answer. True only once. */
export const wasPickerLost = async () => OFFERS_FOLDER && takeMark();

async function pickFolder() {
  await withMark((mark) => mark.create({ overwrite: true }));
  try {
    return await onDevice("Your folders couldn't be opened.", () => Directory.pickDirectoryAsync());
  } catch (error) {
    if (error.cause.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  } finally {
    await takeMark();
  }
}

async function writeWhole(file, text) {
  try {
    await file.write(text);
  } catch (error) {
    // Part of a file would pass for a backup.
    file.delete();
    throw error;
  }
}

/**
 * @param {import('./files').OutgoingFile} outgoing
 * @returns {Promise<boolean>} True once it is written, and false if the user picks no folder.
 */
export async function saveToFolder({ name, mimeType, pieces }) {
  const folder = await pickFolder();
  if (!folder) return false;
  // One write, since a folder's provider need not be able to append.
  const text = pieces.join('');
  await onDevice('That folder may be full or read-only.', () =>
    writeWhole(folder.createFile(name, mimeType), text),
  );
  return true;
}
