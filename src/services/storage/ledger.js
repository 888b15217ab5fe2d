import { removeKey, writeKey } from './device';

/** The key may exist, and may hold anything. A call that is rejected may still have taken effect. */
export const UNKNOWN = Symbol('unknown');

// iOS keeps a value longer than this in a file. To store a shorter one it first deletes that file,
// so a kill just then would leave neither. Such a value is padded with spaces, which JSON ignores.
const IOS_INLINE_LENGTH = 1024;

/** Writes keys and remembers what they hold, so that a call that would change nothing is skipped. */
export function createLedger(contents) {
  const held = new Map(contents);

  function padded(key, text) {
    const old = held.get(key);
    const mayBeInFile = old === UNKNOWN || old?.length > IOS_INLINE_LENGTH;
    return mayBeInFile ? text.padEnd(IOS_INLINE_LENGTH + 1) : text;
  }

  async function put(key, text) {
    const value = padded(key, text);
    if (held.get(key) === value) return;
    held.set(key, UNKNOWN);
    await writeKey(key, value);
    held.set(key, value);
  }

  async function drop(key) {
    if (!held.has(key)) return;
    held.set(key, UNKNOWN);
    await removeKey(key);
    held.delete(key);
  }

  return { put, drop, has: (key) => held.has(key), keys: () => [...held.keys()] };
}
