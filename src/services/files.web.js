import { getDocumentAsync } from 'expo-document-picker';

import { onDevice } from './failures';
import { NOT_OPENED } from '../data/messages';

let downloadUrl = null;

export async function clearCachedFiles() {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

export async function shareFile({ name, mimeType, pieces }) {
  await clearCachedFiles();
  downloadUrl = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
}

export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return null;

  const [{ file, uri }] = assets;
  return {
    size: file.size,
    readBytes: async () => new Uint8Array(await onDevice(NOT_OPENED, () => file.arrayBuffer())),
    discard: async () => URL.revokeObjectURL(uri),
  };
}
