import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Refusal } from '../rules/errors';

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
 * `fill(append)` gives the text. The file stays until the next launch, since the app that receives
 * it may read it late.
 */
export async function shareFile({ name, mimeType, fill }) {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  // A write holds the JS thread, so a long file goes in pieces.
  await fill((text) => file.write(text, { append: true }));

  if (!(await isAvailableAsync())) {
    throw new Refusal(
      `Sharing isn't available on this device. Until the app restarts, the file is at ${file.uri}`,
    );
  }
  await shareAsync(file.uri, { mimeType });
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
