// services/files.js with no device.
import { forEachPaced } from '../../src/rules/pacing';

/** For an export to deliver to. Resolves to the file's pieces. */
export async function takePieces({ pieces }) {
  // A phone turns each piece into bytes on the JS thread.
  await forEachPaced(pieces, (text) => new TextEncoder().encode(text), 1);
  return pieces;
}

export const fileOf = (bytes) => ({
  size: bytes.length,
  readBytes: async () => bytes,
  async discard() {},
});

export async function clearCachedFiles() {}
