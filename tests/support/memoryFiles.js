// services/files.js with no device: what is shared is kept here.
export const shared = [];

export async function shareFile({ text }) {
  shared.push(text);
}

export const fileOf = (bytes) => ({
  size: bytes.length,
  readBytes: async () => bytes,
  discard() {},
});

export function clearCachedFiles() {}

export const pickFile = async () => null;
