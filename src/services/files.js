import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Refusal, explainAs } from '../rules/errors';

const exportFolder = () => new Directory(Paths.cache, 'exports');

// On iOS the picker copies the chosen file into an inbox, and from there into the cache.
function pickerFolders() {
  const cached = new Directory(Paths.cache, 'DocumentPicker');
  if (Platform.OS !== 'ios') return [cached];
  const sandbox = Paths.cache.parentDirectory.parentDirectory;
  return [
    cached,
    new Directory(sandbox, 'tmp', `${Constants.expoConfig.ios.bundleIdentifier}-Inbox`),
  ];
}

function empty(folders) {
  for (const folder of folders.filter(({ exists }) => exists)) {
    for (const entry of folder.list()) entry.delete();
  }
}

/**
 * @typedef {object} OutgoingFile
 * @property {string} name
 * @property {string} mimeType
 * @property {(append: (text: string) => void) => Promise<void> | void} fill Gives its text in pieces.
 */

/**
 * The file stays in the cache until the next launch, since the app that receives it may read it late.
 * @param {OutgoingFile} outgoing
 */
export async function shareFile({ name, mimeType, fill }) {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  // On iOS, write() with `append` crashes the app when the disk is full. A handle throws.
  const handle = file.open();
  try {
    await fill((text) => handle.writeBytes(new TextEncoder().encode(text)));
  } finally {
    handle.close();
  }

  if (!(await isAvailableAsync())) {
    throw new Refusal(
      `Sharing isn't available on this device. Until the app restarts, the file is at ${file.uri}`,
    );
  }
  await shareAsync(file.uri, { mimeType }).catch(explainAs("The share sheet couldn't open."));
}

/** Android's share sheet may offer no place on the phone itself. */
export const OFFERS_FOLDER = Platform.OS === 'android';

async function writeInto(folder, { name, mimeType, fill }) {
  const pieces = [];
  await fill((text) => pieces.push(text));
  const file = folder.createFile(name, mimeType);
  try {
    // One write, since a folder's provider need not be able to append.
    file.write(pieces.join(''));
  } catch (error) {
    // Part of a file would pass for a backup.
    file.delete();
    throw error;
  }
}

/**
 * @param {OutgoingFile} outgoing
 * @returns {Promise<boolean>} True once it is written, and false if the user picks no folder.
 */
export async function saveToFolder(outgoing) {
  const folder = await Directory.pickDirectoryAsync().catch((error) =>
    error.code === 'ERR_PICKER_CANCELLED'
      ? null
      : explainAs("Your folders couldn't be opened.")(error),
  );
  if (!folder) return false;
  await writeInto(folder, outgoing).catch(explainAs('That folder may be full or read-only.'));
  return true;
}

/**
 * @typedef {object} PickedFile
 * @property {number} size In bytes.
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {() => void} discard Removes any copy that picking it made.
 */

/**
 * Any type is offered, since Android may mislabel JSON.
 * @returns {Promise<PickedFile | null>} Null if the user cancels.
 */
export async function pickFile() {
  // Android would copy even a video whole, on the main thread. It can read the file where it is.
  const { canceled, assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  if (canceled) return null;

  const file = new File(assets[0].uri);
  return { size: file.size, readBytes: () => file.bytes(), discard: () => empty(pickerFolders()) };
}

export const clearCachedFiles = () => empty([exportFolder(), ...pickerFolders()]);
