import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { onDevice } from './failures';
import { NOT_OPENED, SPACE_HINT } from '../data/messages';
import { Refusal } from '../rules/errors';
import { forEachRunPaced } from '../rules/pacing';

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

// Only a wipe tells the user of a failure here.
const empty = (folders) =>
  onDevice("Your data is deleted, but a copy made for an export or import isn't.", () => {
    for (const folder of folders.filter(({ exists }) => exists)) {
      for (const entry of folder.list()) entry.delete();
    }
  });

/** @typedef {{ name: string, mimeType: string, pieces: string[] }} OutgoingFile */

// Every write is awaited, since they are asynchronous from SDK 58 on.
async function writePieces(file, pieces) {
  file.create({ intermediates: true, overwrite: true });
  // On iOS, write() with `append` crashes the app when the disk is full. A handle throws.
  const handle = file.open();
  try {
    await forEachRunPaced(pieces, ([text]) => handle.writeBytes(new TextEncoder().encode(text)), 1);
  } finally {
    handle.close();
  }
}

/**
 * The file stays in the cache until the next launch, since the app that receives it may read it late.
 * @param {OutgoingFile} outgoing
 */
export async function shareFile({ name, mimeType, pieces }) {
  const file = new File(exportFolder(), name);
  await onDevice(SPACE_HINT, () => writePieces(file, pieces));

  if (!(await isAvailableAsync())) {
    throw new Refusal(
      `Sharing isn't available on this device. Until the app restarts, the file is at ${file.uri}`,
    );
  }
  await onDevice("The share sheet couldn't open.", () => shareAsync(file.uri, { mimeType }));
}

/**
 * @typedef {object} PickedFile
 * @property {number} size In bytes.
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {() => Promise<void>} discard Removes any copy that picking it made.
 */

/**
 * Any type is offered, since Android may mislabel JSON.
 * @returns {Promise<PickedFile | null>} Null if the user cancels.
 */
export async function pickFile() {
  // Android would copy even a video whole, on the main thread. It can read the file where it is.
  const options = { type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' };
  const { canceled, assets } = await onDevice(NOT_OPENED, () => getDocumentAsync(options));
  if (canceled) return null;

  const file = new File(assets[0].uri);
  return {
    size: await onDevice(NOT_OPENED, () => file.size),
    readBytes: () => onDevice(NOT_OPENED, () => file.bytes()),
    discard: () => empty(pickerFolders()),
  };
}

export const clearCachedFiles = () => empty([exportFolder(), ...pickerFolders()]);
