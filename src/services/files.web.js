import { getDocumentAsync } from 'expo-document-picker';

export const OFFERS_FOLDER = false;

let downloadUrl = null;

export function clearCachedFiles() {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

export async function shareFile({ name, mimeType, fill }) {
  const pieces = [];
  await fill((text) => pieces.push(text));
  clearCachedFiles();
  downloadUrl = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
}

export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return null;

  const [{ file, uri }] = assets;
  return {
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
