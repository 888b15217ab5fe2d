// services/files.js with no device: what is shared is kept here.
const shared = [];

export async function shareFile({ fill }) {
  const pieces = [];
  // A phone turns each piece into bytes on the JS thread.
  await fill((text) => pieces.push({ text, size: new TextEncoder().encode(text).length }));
  shared.push(pieces);
}

export const takeShared = () =>
  shared
    .pop()
    .map(({ text }) => text)
    .join('');

export const fileOf = (bytes) => ({
  size: bytes.length,
  readBytes: async () => bytes,
  discard() {},
});

export function clearCachedFiles() {}

export const pickFile = async () => null;
